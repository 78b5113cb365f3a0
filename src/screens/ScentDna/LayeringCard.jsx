import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import FragranceRow from '../../components/fragrance/FragranceRow';
import Text from '../../components/Text';
import {colors, radii, spacing} from '../../theme';
import {describeIdea} from './descriptions';

export default function LayeringCard({idea, bottles}) {
  const navigation = useNavigation();

  function openBottle({id}) {
    const bottle = bottles.find(({fragrance}) => fragrance.id === id);
    navigation.push('Bottle', {bottleId: bottle.id});
  }

  return (
    <View style={styles.card}>
      {idea.fragrances.map(fragrance => (
        <FragranceRow
          key={fragrance.id}
          fragrance={fragrance}
          onPress={openBottle}
          style={styles.fragrance}
        />
      ))}
      <View>
        <Text variant="eyebrow" color="primary">
          Covers {idea.coveredDimensions.length} of your top 4
        </Text>
        <Text variant="detail" color="textSecondary">
          {describeIdea(idea)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  fragrance: {paddingHorizontal: 0, paddingVertical: 0},
});
