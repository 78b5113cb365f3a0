import {useState} from 'react';
import {shallowEqual} from 'react-redux';

import Button from '../../../components/Button';
import DiscardChangesGuard from '../../../components/DiscardChangesGuard';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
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
  const [initialValues] = useState(() => createFormValues(source));
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const {entry, errors} = parseFormValues(values);
  const firstFieldError = Object.values(errors).find(Boolean);
  // The field with the error may be off screen, so the footer repeats it.
  const errorMessage = hasSubmitted && (firstFieldError ?? saveError?.message);

  const [handleSave] = useAsyncAction(async () => {
    setHasSubmitted(true);
    setSaveError(null);
    if (!firstFieldError) {
      await onSave(entry);
      setIsSaved(true);
    }
  }, setSaveError);

  function handleChange(changes) {
    setSaveError(null);
    setValues(current => ({...current, ...changes}));
  }

  return (
    <Screen
      {...screenProps}
      isScrollable
      footer={
        <>
          {errorMessage && <Notice isError message={errorMessage} />}
          <Button label={saveLabel} onPress={handleSave} />
        </>
      }>
      {children}
      <EntryFields
        values={values}
        errors={hasSubmitted ? errors : {}}
        onChange={handleChange}
      />
      <DiscardChangesGuard
        hasChanges={!shallowEqual(values, initialValues)}
        isSaved={isSaved || isClosed}
      />
    </Screen>
  );
}
