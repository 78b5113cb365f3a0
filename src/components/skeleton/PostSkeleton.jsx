import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {RowShape} from './RowSkeleton';
import Skeleton, {SkeletonBlock} from './Skeleton';

export default function PostSkeleton({count = 3}) {
  return (
    <Skeleton count={count}>
      <RowShape />
      <View style={styles.body}>
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={160} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.section,
  },
});
