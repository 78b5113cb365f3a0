import {deriveDimensions} from '@spritzfolk/rules/accords';
import {StyleSheet, View} from 'react-native';

import {capitalize} from '../../format';
import {colors, radii, spacing} from '../../theme';
import {ChipGroup} from '../Chip';
import Text from '../Text';
import {getJuiceColors} from './BottleArt';

function getAccordColor(accord) {
  return getJuiceColors(deriveDimensions({accords: [accord]}))[0];
}

/** Each accord with a dot in the colour of the dimension that it adds most to. */
export default function AccordChips({accords}) {
  return (
    <ChipGroup>
      {accords.map(accord => (
        <View key={accord} style={styles.chip}>
          <View
            style={[styles.dot, {backgroundColor: getAccordColor(accord)}]}
          />
          <Text variant="label">{capitalize(accord)}</Text>
        </View>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  dot: {width: 10, height: 10, borderRadius: radii.round},
});
