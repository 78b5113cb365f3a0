import {
  CONCENTRATIONS,
  describeVariant,
  KINDS,
} from '@spritzfolk/rules/fragrances';

import {SingleChoiceField} from '../ChoiceFields';
import TextField from '../TextField';

const KIND_OPTIONS = KINDS.map(kind => [
  kind,
  describeVariant({kind}) ?? 'Fragrance',
]);
const CONCENTRATION_OPTIONS = [...CONCENTRATIONS, null].map(concentration => [
  concentration,
  concentration ?? 'Not stated',
]);

/** The name, house, kind and concentration of a `useForm` form. */
export default function FragranceIdentityFields({form}) {
  const {values, setValue, getInputProps} = form;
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
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={kind => setValue('kind', kind)}
      />
      {values.kind === 'fragrance' && (
        <SingleChoiceField
          label="Concentration"
          options={CONCENTRATION_OPTIONS}
          value={values.concentration}
          errorMessage={getInputProps('concentration').errorMessage}
          onChange={concentration => setValue('concentration', concentration)}
        />
      )}
    </>
  );
}
