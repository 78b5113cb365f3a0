import {useState} from 'react';

import Button from '../../../components/Button';
import DiscardChangesGuard from '../../../components/DiscardChangesGuard';
import Screen from '../../../components/Screen';
import {useForm} from '../../../hooks/useForm';
import {useToast} from '../../../hooks/useToast';
import EntryFields from './EntryFields';
import {createFormValues, parseFormValues} from './entryFormValues';

/**
 * A whole screen. It closes after `onSave(entry)` succeeds, or when `isClosed`.
 * @param source The entry or suggestion that fills the form at first.
 * @param children Shown above the fields.
 */
export default function EntryForm({
  source,
  saveLabel,
  onSave,
  isClosed,
  children,
  ...screenProps
}) {
  const form = useForm(() => createFormValues(source), parseFormValues);
  const [isSaved, setIsSaved] = useState(false);
  const showToast = useToast();

  async function handleSave() {
    if (form.validateForm()) {
      await onSave(form.fields);
      setIsSaved(true);
    } else {
      showToast(Object.values(form.errors).find(Boolean));
    }
  }

  return (
    <Screen
      {...screenProps}
      isScrollable
      footer={<Button label={saveLabel} onPress={handleSave} />}>
      {children}
      <EntryFields form={form} />
      <DiscardChangesGuard
        hasChanges={form.hasChanges}
        isSaved={isSaved || isClosed}
      />
    </Screen>
  );
}
