import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import Skeleton, {SkeletonBlock} from './Skeleton';

export default function RailSkeleton({cardWidth}) {
  return (
    <Skeleton count={3} style={styles.rail}>
      <View style={[styles.card, {width: cardWidth}]}>
        <SkeletonBlock height={cardWidth} />
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="80%" />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rail: {flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.gutter},
  card: {gap: spacing.sm},
});
