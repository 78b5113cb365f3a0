import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {formatMoney} from '@spritzfolk/rules/money';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Flag from '../../components/fragrance/Flag';
import FragranceTile from '../../components/fragrance/FragranceTile';
import Skeleton, {SkeletonBlock} from '../../components/skeleton/Skeleton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useIsStackedLayout} from '../../hooks/useIsStackedLayout';
import {colors, spacing} from '../../theme';
import KnownAlternativeBadge from './KnownAlternativeBadge';

const TILE_SIZE = 112;

/** `matchPct` and `savings` are undefined for a free member. */
function DupeCard({dupe, onPress}) {
  const {fragrance, sharedAccords, isKnownAlternative, matchPct, savings} =
    dupe;
  const isStacked = useIsStackedLayout();
  return (
    <Touchable onPress={() => onPress(fragrance)} style={styles.card}>
      <FragranceTile fragrance={fragrance} size={TILE_SIZE}>
        {matchPct !== undefined && (
          <Flag label={`${matchPct}% match`} isAtBottom />
        )}
      </FragranceTile>
      <View style={[styles.texts, isStacked && styles.fullWidth]}>
        <Text variant="eyebrow" color="textSecondary" numberOfLines={1}>
          {fragrance.house}
        </Text>
        <Text variant="bodyBold">{formatFragranceName(fragrance)}</Text>
        <Text variant="caption" color="textSecondary">
          Shares {sharedAccords.join(', ')}
        </Text>
        {savings !== undefined && (
          <Text variant="label" color={savings > 0 ? 'success' : 'text'}>
            {savings > 0 ? `Save ${formatMoney(savings)}` : 'Same price'}
          </Text>
        )}
        {isKnownAlternative && <KnownAlternativeBadge />}
      </View>
    </Touchable>
  );
}

export function DupeSkeleton() {
  return (
    <Skeleton count={4}>
      <View style={styles.card}>
        <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} />
        <View style={styles.skeletonTexts}>
          <SkeletonBlock width="35%" />
          <SkeletonBlock width="75%" height={16} />
          <SkeletonBlock width="90%" />
        </View>
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: {flexGrow: 1, flexBasis: 0, gap: 2},
  fullWidth: {flexBasis: '100%'},
  skeletonTexts: {flex: 1, gap: spacing.md, paddingTop: spacing.xs},
});

export default memo(DupeCard);
