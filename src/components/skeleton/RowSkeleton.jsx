import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import Skeleton, {SkeletonBlock} from './Skeleton';

export function RowShape({hasRoundImage = true}) {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={44} height={44} isRound={hasRoundImage} />
      <View style={styles.lines}>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="35%" />
      </View>
    </View>
  );
}

export default function RowSkeleton({count = 7, hasRoundImage}) {
  return (
    <Skeleton count={count}>
      <RowShape hasRoundImage={hasRoundImage} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: {flex: 1, gap: spacing.sm},
});
