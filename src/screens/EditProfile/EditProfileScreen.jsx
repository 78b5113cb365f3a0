import {MAX_BIO_CHARACTERS} from '@spritzfolk/rules/accounts';
import {countCharacters} from '@spritzfolk/rules/text';
import {useState} from 'react';

import Button from '../../components/Button';
import DiscardChangesGuard from '../../components/DiscardChangesGuard';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import IdentityFields from './IdentityFields';
import {useProfileForm} from './useProfileForm';

export default function EditProfileScreen() {
  const form = useProfileForm();
  const [isSaved, setIsSaved] = useState(false);

  async function handleSave() {
    if (form.validateForm()) {
      await form.saveProfile();
      setIsSaved(true);
    }
  }

  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" onPress={handleSave} />}
      isScrollable>
      <IdentityFields form={form} />
      <TextField
        label="Bio"
        multiline
        value={form.values.bio}
        onChangeText={bio => form.updateValues({bio})}
        hint={`${countCharacters(form.values.bio.trim())} of ${MAX_BIO_CHARACTERS}`}
        errorMessage={form.getError('bio')}
      />
      <DiscardChangesGuard hasChanges={form.hasChanges} isSaved={isSaved} />
    </Screen>
  );
}
