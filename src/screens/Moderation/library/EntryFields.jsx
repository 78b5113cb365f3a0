import {ACCORDS} from '@spritzfolk/rules/accords';
import {TIERS} from '@spritzfolk/rules/fragrances';
import {POPULARITY_LABELS} from '@spritzfolk/rules/libraryEntries';

import {
  MultipleChoiceField,
  SingleChoiceField,
} from '../../../components/ChoiceFields';
import {formatScentList} from '../../../components/fragrance/captions';
import FragranceIdentityFields from '../../../components/fragrance/FragranceIdentityFields';
import TextField from '../../../components/TextField';
import {capitalize} from '../../../format';
import OriginalsField from './OriginalsField';

const TIER_OPTIONS = TIERS.map(tier => [tier, capitalize(tier)]);

export default function EntryFields({form}) {
  const {values, setValue, getInputProps} = form;
  const isWearable = values.kind === 'fragrance';
  const getChoiceProps = name => ({
    value: values[name],
    errorMessage: getInputProps(name).errorMessage,
    onChange: value => setValue(name, value),
  });

  return (
    <>
      <FragranceIdentityFields form={form} />
      <SingleChoiceField
        label="Tier"
        options={TIER_OPTIONS}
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
