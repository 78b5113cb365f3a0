import {deriveDimensions} from '@spritzfolk/rules/accords';
import {StyleSheet, View} from 'react-native';

import BottleArt from '../../components/fragrance/BottleArt';
import Text from '../../components/Text';
import {colors, radii, spacing} from '../../theme';

const ILLUSTRATION = {
  house: 'b',
  dims: deriveDimensions({accords: ['amber', 'citrus']}),
};

export default function PaywallHero({title, message}) {
  return (
    <View style={styles.hero}>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </View>
      <View style={styles.bottle}>
        <BottleArt fragrance={ILLUSTRATION} size={104} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryTint,
  },
  texts: {flex: 1, gap: spacing.xs},
  bottle: {width: 72, alignItems: 'center'},
});
