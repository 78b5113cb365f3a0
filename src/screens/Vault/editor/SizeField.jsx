import {formatSize} from '@spritzfolk/rules/bottles';
import {StyleSheet, View} from 'react-native';

import Chip, {ChipGroup} from '../../../components/Chip';
import {SingleChoiceField} from '../../../components/ChoiceFields';
import TextField from '../../../components/TextField';
import {spacing} from '../../../theme';

const UNIT_OPTIONS = [
  ['ml', 'ml'],
  ['oz', 'fl oz'],
];
const COMMON_SIZES_ML = {
  bottle: [30, 50, 75, 100],
  decant: [5, 10, 15, 30],
  sample: [1, 1.5, 2, 3],
};
const CANDLE_SIZES_G = [70, 190, 300];

export default function SizeField({form}) {
  const {values, fields, setValue, getInputProps} = form;
  const {kind} = values.fragrance;
  const isCandle = kind === 'candle';
  const commonSizes = isCandle
    ? CANDLE_SIZES_G
    : COMMON_SIZES_ML[values.format];
  const isConverted = fields.sizeMl && String(fields.sizeMl) !== values.size;

  function chooseSize(sizeMl) {
    setValue('size', String(sizeMl));
    setValue('sizeUnit', 'ml');
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TextField
          label={isCandle ? 'Weight (g)' : 'Size'}
          inputMode="decimal"
          selectTextOnFocus
          hint={
            isConverted ? `Saved as ${formatSize(fields.sizeMl, kind)}` : null
          }
          style={styles.input}
          {...getInputProps('size')}
        />
        {!isCandle && (
          <View style={styles.unit}>
            <SingleChoiceField
              label="Unit"
              isLabelHidden
              options={UNIT_OPTIONS}
              value={values.sizeUnit}
              onChange={unit => setValue('sizeUnit', unit)}
            />
          </View>
        )}
      </View>
      <ChipGroup>
        {commonSizes.map(sizeMl => (
          <Chip
            key={sizeMl}
            label={formatSize(sizeMl, kind)}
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
  // Level with the input, under its label.
  unit: {paddingTop: spacing.xl},
});
