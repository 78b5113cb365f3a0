import {ACCORDS} from '@spritzfolk/rules/accords';
import {CONCENTRATIONS, KINDS, TIERS} from '@spritzfolk/rules/fragrances';
import {POPULARITY_LABELS} from '@spritzfolk/rules/libraryEntries';

import {
  MultipleChoiceField,
  SingleChoiceField,
} from '../../../components/ChoiceFields';
import {formatScentList} from '../../../components/fragrance/captions';
import TextField from '../../../components/TextField';
import {capitalize} from '../../../format';
import OriginalsField from './OriginalsField';

function createOptions(values) {
  return values.map(value => [value, capitalize(value ?? 'none')]);
}

export default function EntryFields({form: {values, setValue, getInputProps}}) {
  const isWearable = values.kind === 'fragrance';
  const getChoiceProps = name => ({
    value: values[name],
    errorMessage: getInputProps(name).errorMessage,
    onChange: value => setValue(name, value),
  });

  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getInputProps('name')}
      />
      <TextField
        label="House"
        autoCapitalize="words"
        autoCorrect={false}
        {...getInputProps('house')}
      />
      <SingleChoiceField
        label="Kind"
        options={createOptions(KINDS)}
        {...getChoiceProps('kind')}
      />
      {isWearable && (
        <SingleChoiceField
          label="Concentration"
          options={createOptions([...CONCENTRATIONS, null])}
          {...getChoiceProps('concentration')}
        />
      )}
      <SingleChoiceField
        label="Tier"
        options={createOptions(TIERS)}
        {...getChoiceProps('tier')}
      />
      <TextField label="Year" inputMode="numeric" {...getInputProps('year')} />
      <TextField
        label="Retail price per ml"
        hint="In US dollars. For a candle, per gram."
        inputMode="decimal"
        {...getInputProps('retailPricePerMl')}
      />
      <MultipleChoiceField
        label="Accords, strongest first"
        hint={formatScentList(values.accords) || 'Tap them in order.'}
        options={ACCORDS}
        values={values.accords}
        {...getChoiceProps('accords')}
      />
      <TextField
        label="Notes"
        hint="Separate them with commas."
        multiline
        autoCapitalize="none"
        {...getInputProps('notes')}
      />
      <TextField
        label="Label keywords"
        hint="Nicknames and other words on the bottle, for search and scans. Separate them with commas."
        autoCorrect={false}
        {...getInputProps('labelKeywords')}
      />
      <SingleChoiceField
        label="Popularity"
        hint="Better-known entries rank higher in search."
        options={[...POPULARITY_LABELS]}
        {...getChoiceProps('popularity')}
      />
      {isWearable && (
        <OriginalsField
          originals={values.originals}
          onChange={originals => setValue('originals', originals)}
        />
      )}
    </>
  );
}
