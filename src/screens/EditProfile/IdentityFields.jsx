import TextField from '../../components/TextField';
import AvatarField from './AvatarField';

export default function IdentityFields({form}) {
  const {values, updateValues, getError, isHandleAvailable} = form;
  return (
    <>
      <AvatarField form={form} />
      <TextField
        label="Name"
        value={values.displayName}
        onChangeText={displayName => updateValues({displayName})}
        errorMessage={getError('displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        label="Handle"
        value={values.handle}
        onChangeText={handle => updateValues({handle})}
        errorMessage={getError('handle')}
        hint={
          isHandleAvailable
            ? 'That handle is available.'
            : '3–20 letters, digits or underscores.'
        }
        hintColor={isHandleAvailable ? 'success' : 'textSecondary'}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
