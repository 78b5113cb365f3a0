import {describeVariant} from '@spritzfolk/rules/fragrances';
import {StyleSheet, View} from 'react-native';

import BottleArt, {
  BACKDROP_OPACITY,
  getJuiceColors,
} from '../../components/fragrance/BottleArt';
import {formatRetailPrice} from '../../components/fragrance/captions';
import Flag from '../../components/fragrance/Flag';
import Skeleton, {SkeletonBlock} from '../../components/skeleton/Skeleton';
import Text from '../../components/Text';
import {spacing} from '../../theme';

const ART_HEIGHT = 240;

export default function FragranceHero({fragrance}) {
  const [backgroundColor] = getJuiceColors(fragrance.dims);
  const subtitle = [describeVariant(fragrance), fragrance.year]
    .filter(Boolean)
    .join(' · ');
  return (
    <View>
      <View style={styles.art}>
        <View
          style={[StyleSheet.absoluteFill, styles.backdrop, {backgroundColor}]}
        />
        <View>
          <BottleArt fragrance={fragrance} size={ART_HEIGHT - spacing.gutter} />
        </View>
        <Flag label={fragrance.tier} />
      </View>
      <View style={styles.texts}>
        <Text variant="eyebrow" color="primary">
          {fragrance.house}
        </Text>
        <Text role="heading" variant="display">
          {fragrance.name}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
        <View style={styles.price}>
          <Text variant="figure">{formatRetailPrice(fragrance)}</Text>
          <Text variant="caption" color="textSecondary">
            Retail estimate
          </Text>
        </View>
      </View>
    </View>
  );
}

export function FragranceHeroSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={ART_HEIGHT} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <SkeletonBlock width="25%" />
        <SkeletonBlock width="65%" height={28} />
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="55%" height={18} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  art: {height: ART_HEIGHT, alignItems: 'center', justifyContent: 'center'},
  backdrop: {opacity: BACKDROP_OPACITY},
  texts: {
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  skeletonTexts: {gap: spacing.md},
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
});
