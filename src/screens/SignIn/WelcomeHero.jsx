import {deriveDimensions} from '@spritzfolk/rules/accords';
import {StyleSheet, View} from 'react-native';

import BottleArt from '../../components/fragrance/BottleArt';
import Text from '../../components/Text';
import {colors, radii, spacing} from '../../theme';

// `house` only selects a bottle shape here.
const BOTTLES = [
  {house: 'a', accords: ['rose', 'sweet'], fillPct: 70},
  {house: 'b', accords: ['amber', 'citrus'], fillPct: 90},
  {house: 'd', accords: ['aquatic', 'green'], fillPct: 55},
].map(({house, accords, fillPct}) => ({
  fillPct,
  fragrance: {house, dims: deriveDimensions({accords, notes: []})},
}));

export default function WelcomeHero() {
  return (
    <View style={styles.hero}>
      <View style={styles.backdrop}>
        {BOTTLES.map(({fragrance, fillPct}) => (
          <View key={fragrance.house} style={styles.bottle}>
            <BottleArt fragrance={fragrance} fillPct={fillPct} size={132} />
          </View>
        ))}
      </View>
      <Text role="heading" variant="display" color="primary">
        Spritzfolk
      </Text>
      <Text color="textSecondary">
        Share your scent of the day, keep your bottles in one Vault, and find
        what smells alike for less.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {gap: spacing.sm},
  backdrop: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginBottom: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryTint,
  },
  bottle: {width: 86, alignItems: 'center'},
});
