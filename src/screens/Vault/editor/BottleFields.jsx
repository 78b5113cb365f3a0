import {
  FORMAT_LABELS,
  LOW_JUICE_FILL_PCT,
  STATUS_LABELS,
} from '@spritzfolk/rules/bottles';
import {CURRENCY_NAMES} from '@spritzfolk/rules/money';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SingleChoiceField} from '../../../components/ChoiceFields';
import FragranceRow from '../../../components/fragrance/FragranceRow';
import SwitchRow from '../../../components/SwitchRow';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import {useIsStackedLayout} from '../../../hooks/useIsStackedLayout';
import {maxFontScales, spacing} from '../../../theme';
import VaultFragrancePicker from '../VaultFragrancePicker';
import FillField from './FillField';
import SizeField from './SizeField';

const CHANGE_LABEL = (
  <Text
    variant="label"
    color="primary"
    maxFontSizeMultiplier={maxFontScales.bar}>
    Change
  </Text>
);

export default function BottleFields({form}) {
  const {values, fields, errors, setValue, getInputProps} = form;
  const [isPicking, setIsPicking] = useState(false);
  const isStacked = useIsStackedLayout();
  return (
    <>
      <FragranceRow
        fragrance={values.fragrance}
        accessory={CHANGE_LABEL}
        onPress={() => setIsPicking(true)}
        style={styles.flushRow}
      />
      <SingleChoiceField
        label="Type"
        options={Object.entries(FORMAT_LABELS)}
        value={values.format}
        onChange={format => setValue('format', format)}
      />
      <SizeField form={form} />
      <FillField form={form} />
      <View style={isStacked ? styles.priceColumn : styles.priceRow}>
        <TextField
          label="Purchase price"
          hint="For cost per wear. Optional."
          inputMode="decimal"
          style={!isStacked && styles.price}
          {...getInputProps('price')}
        />
        <TextField
          label="Currency"
          hint={
            errors.currency
              ? 'Such as EUR'
              : CURRENCY_NAMES.get(fields.currency)
          }
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          style={!isStacked && styles.currency}
          {...getInputProps('currency')}
        />
      </View>
      <SwitchRow
        label="Favourite"
        description={`Reminds you when it’s down to ${LOW_JUICE_FILL_PCT}%.`}
        value={values.isFavorite}
        onValueChange={isFavorite => setValue('isFavorite', isFavorite)}
        style={styles.flushRow}
      />
      <SingleChoiceField
        label="Status"
        options={Object.entries(STATUS_LABELS)}
        value={values.status}
        onChange={status => setValue('status', status)}
      />
      <TextField
        label="Notes"
        hint="Batch code, where it came from, how it wears. Only you see these."
        multiline
        {...getInputProps('notes')}
      />
      {isPicking && (
        <VaultFragrancePicker
          onPick={fragrance => setValue('fragrance', fragrance)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flushRow: {paddingHorizontal: 0, paddingVertical: 0},
  priceRow: {flexDirection: 'row', gap: spacing.md},
  priceColumn: {gap: spacing.section},
  price: {flex: 3},
  currency: {flex: 2},
});
