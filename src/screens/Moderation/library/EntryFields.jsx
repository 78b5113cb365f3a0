import {CONCENTRATIONS, KINDS, TIERS} from '@spritzfolk/rules/fragrances';
import {POPULARITY_LEVELS} from '@spritzfolk/rules/libraryEntries';

import TextField from '../../../components/TextField';
import {capitalize} from '../../../format';
import ChoiceChips from '../ChoiceChips';
import AccordsField from './AccordsField';
import FieldGroup from './FieldGroup';
import OriginalsField from './OriginalsField';

function ChoiceField({label, choices, value, onChange, ...groupProps}) {
  const options = choices.map(choice => ({
    value: choice,
    label: capitalize(String(choice ?? 'none')),
  }));
  return (
    <FieldGroup label={label} {...groupProps}>
      <ChoiceChips
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldGroup>
  );
}

export default function EntryFields({values, errors, onChange}) {
  const bindText = name => ({
    value: values[name],
    onChangeText: text => onChange({[name]: text}),
    autoCorrect: false,
  });
  const bindChoice = name => ({
    value: values[name],
    onChange: value => onChange({[name]: value}),
  });
  const isWearable = values.kind === 'fragrance';

  return (
    <>
      <TextField
        label="House"
        {...bindText('house')}
        autoCapitalize="words"
        errorMessage={errors.house}
      />
      <TextField
        label="Name"
        {...bindText('name')}
        autoCapitalize="words"
        errorMessage={errors.name}
      />
      <ChoiceField label="Kind" choices={KINDS} {...bindChoice('kind')} />
      {isWearable && (
        <ChoiceField
          label="Concentration"
          choices={[...CONCENTRATIONS, null]}
          {...bindChoice('concentration')}
        />
      )}
      <ChoiceField
        label="Tier"
        choices={TIERS}
        {...bindChoice('tier')}
        errorMessage={errors.tier}
      />
      <TextField
        label="Retail price per ml"
        {...bindText('priceText')}
        inputMode="decimal"
        hint="In US dollars. For a candle, per gram."
        errorMessage={errors.retailPricePerMl}
      />
      <TextField
        label="Year"
        {...bindText('yearText')}
        inputMode="numeric"
        errorMessage={errors.year}
      />
      <AccordsField
        accords={values.accords}
        onChange={accords => onChange({accords})}
        errorMessage={errors.accords}
      />
      <TextField
        label="Notes"
        {...bindText('notesText')}
        multiline
        autoCapitalize="none"
        hint="Separate them with commas."
        errorMessage={errors.notes}
      />
      <TextField
        label="Label keywords"
        {...bindText('labelKeywordsText')}
        hint="Nicknames and other words on the bottle, for search and scans. Separate them with commas."
        errorMessage={errors.labelKeywords}
      />
      <ChoiceField
        label="Popularity"
        choices={POPULARITY_LEVELS}
        {...bindChoice('popularity')}
        hint="5 is a best-seller, and ranks higher in search."
      />
      {isWearable && (
        <OriginalsField
          originals={values.originals}
          onChange={originals => onChange({originals})}
        />
      )}
    </>
  );
}
