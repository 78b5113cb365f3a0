import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import AccordChips from '../../components/fragrance/AccordChips';
import {formatScentList} from '../../components/fragrance/captions';
import DimensionBars from '../../components/fragrance/DimensionBars';
import Section from '../../components/Section';
import Text from '../../components/Text';
import {spacing} from '../../theme';
import FragranceHero from './FragranceHero';
import Resemblances from './Resemblances';
import VaultStatus from './VaultStatus';

/** Everything on the Fragrance page above its posts. */
function FragranceDetails({fragrance}) {
  return (
    <View style={styles.sections}>
      <FragranceHero fragrance={fragrance} />
      <VaultStatus fragrance={fragrance} />
      <Section title="Accords" subtitle="Strongest first" style={styles.inset}>
        <AccordChips accords={fragrance.accords} />
      </Section>
      {fragrance.notes.length > 0 && (
        <Section title="Key notes" style={styles.inset}>
          <Text>{formatScentList(fragrance.notes)}</Text>
        </Section>
      )}
      <Section title="Scent profile" style={styles.inset}>
        <DimensionBars dims={fragrance.dims} />
      </Section>
      <Resemblances fragrance={fragrance} />
      <Section title="Recent posts" hasGutter />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.section},
  inset: {paddingHorizontal: spacing.gutter},
});

export default memo(FragranceDetails);
