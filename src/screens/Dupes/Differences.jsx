import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {StyleSheet, View} from 'react-native';

import Section from '../../components/Section';
import Text from '../../components/Text';
import {formatList} from '../../format';
import {colors, radii, spacing} from '../../theme';

const COMPARATIVES = {
  Warm: 'warmer',
  Sweet: 'sweeter',
  Gourmand: 'more gourmand',
  Woody: 'woodier',
  Musky: 'muskier',
  Spicy: 'spicier',
  Fresh: 'fresher',
  Floral: 'more floral',
  Citrus: 'more citrusy',
  Green: 'greener',
};

function describeGap({dimension, gapPct}) {
  const adjective =
    dimension === 'Citrus' ? 'citrusy' : dimension.toLowerCase();
  return gapPct > 0 ? COMPARATIVES[dimension] : `less ${adjective}`;
}

/** "Explorer is woodier, greener and less sweet." */
function describeGaps(alternative, gaps) {
  if (gaps.length === 0) {
    return 'Their scent profiles are nearly the same.';
  }
  return `${formatFragranceName(alternative)} is ${formatList(gaps.map(describeGap))}.`;
}

function UniqueTraits({fragrance, accords, notes}) {
  if (accords.length + notes.length === 0) {
    return null;
  }
  return (
    <View style={styles.traits}>
      <Text variant="label">Only in {formatFragranceName(fragrance)}</Text>
      {accords.length > 0 && (
        <Text variant="detail" color="textSecondary">
          Accords: {accords.join(', ')}
        </Text>
      )}
      {notes.length > 0 && (
        <Text variant="detail" color="textSecondary">
          Notes: {notes.join(', ')}
        </Text>
      )}
    </View>
  );
}

/** @param comparison The result of `compareFragrances`. */
export default function Differences({original, alternative, comparison}) {
  const {accords, notes, gaps} = comparison;
  return (
    <Section title="Where they differ">
      <Text>{describeGaps(alternative, gaps)}</Text>
      <UniqueTraits
        fragrance={original}
        accords={accords.originalOnly}
        notes={notes.originalOnly}
      />
      <UniqueTraits
        fragrance={alternative}
        accords={accords.alternativeOnly}
        notes={notes.alternativeOnly}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  traits: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
