import {formatSize} from '@spritzfolk/rules/bottles';
import {StyleSheet, View} from 'react-native';

import Chip, {ChipGroup} from '../../../components/Chip';
import TextField from '../../../components/TextField';
import {spacing} from '../../../theme';
import {SingleChoiceField} from '../ChoiceFields';

const UNIT_OPTIONS = [
  ['ml', 'ml'],
  ['oz', 'fl oz'],
];
const COMMON_SIZES_ML = {
  bottle: [30, 50, 75, 100],
  decant: [5, 10, 15, 30],
  sample: [1, 1.5, 2, 3],
};

export default function SizeField({form}) {
  const {values, fields, setValue, getInputProps} = form;
  const isConverted = fields.sizeMl && String(fields.sizeMl) !== values.size;

  function chooseSize(sizeMl) {
    setValue('size', String(sizeMl));
    setValue('sizeUnit', 'ml');
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TextField
          label="Size"
          inputMode="decimal"
          selectTextOnFocus
          hint={isConverted ? `Saved as ${formatSize(fields.sizeMl)}` : null}
          style={styles.input}
          {...getInputProps('size')}
        />
        <SingleChoiceField
          label="Unit"
          options={UNIT_OPTIONS}
          value={values.sizeUnit}
          onChange={unit => setValue('sizeUnit', unit)}
        />
      </View>
      <ChipGroup>
        {COMMON_SIZES_ML[values.format].map(sizeMl => (
          <Chip
            key={sizeMl}
            label={formatSize(sizeMl)}
            onPress={() => chooseSize(sizeMl)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.md},
  input: {flex: 1},
});
