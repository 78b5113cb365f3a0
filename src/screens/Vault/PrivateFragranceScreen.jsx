import {useNavigation} from '@react-navigation/native';
import {ACCORDS} from '@spritzfolk/rules/accords';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useStore} from 'react-redux';

import Button from '../../components/Button';
import {MultipleChoiceField} from '../../components/ChoiceFields';
import DiscardChangesGuard from '../../components/DiscardChangesGuard';
import {formatScentList} from '../../components/fragrance/captions';
import FragranceIdentityFields from '../../components/fragrance/FragranceIdentityFields';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {useToast} from '../../hooks/useToast';
import {
  createPrivateFragrance,
  updatePrivateFragrance,
} from '../../store/vault/actions';
import {selectVaultFragrance} from '../../store/vault/selectors';
import {pickChangedFields} from './editor/bottleForm';
import {
  createFormValues,
  parseFormValues,
  PRICED_SIZE_ML,
} from './editor/privateFragranceForm';

function FragranceFields({form}) {
  const {values, errors, setValue, getInputProps} = form;
  return (
    <>
      <FragranceIdentityFields form={form} />
      <TextField
        label={`Retail price per ${PRICED_SIZE_ML} ml (USD)`}
        hint="Without a price it stays out of your total."
        inputMode="decimal"
        {...getInputProps('price')}
      />
      <SwitchRow
        label="Suggest it for the library"
        description="Moderators see these details, never your bottles."
        value={values.isSuggested}
        onValueChange={isSuggested => setValue('isSuggested', isSuggested)}
        style={styles.flushRow}
      />
      <MultipleChoiceField
        label="Accords, strongest first"
        hint={
          formatScentList(values.accords) ||
          'Without accords it stays out of your Scent DNA.'
        }
        errorMessage={errors.accords}
        options={ACCORDS}
        values={values.accords}
        onChange={accords => setValue('accords', accords)}
      />
    </>
  );
}

/** Params: `{fragranceId}`, or `{name, status}` on the way to a new bottle. */
export default function PrivateFragranceScreen({route}) {
  const {fragranceId, name, status} = route.params;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useToast();
  const [original] = useState(
    () =>
      selectVaultFragrance(store.getState(), fragranceId) ??
      createPrivateFragrance({name}),
  );
  const form = useForm(() => createFormValues(original), parseFormValues);
  const [isSaved, setIsSaved] = useState(false);
  const [newFragrance, setNewFragrance] = useState(null);

  // In an effect, so that the guard lifts before the screen is replaced.
  useEffect(() => {
    if (newFragrance) {
      navigation.replace('BottleEditor', {fragrance: newFragrance, status});
    }
  }, [navigation, newFragrance, status]);

  function handleSubmit() {
    if (!form.validateForm()) {
      showToast(Object.values(form.errors).find(Boolean));
    } else if (fragranceId) {
      const changes = pickChangedFields(form.fields, original);
      dispatch(updatePrivateFragrance(fragranceId, changes));
      setIsSaved(true);
    } else {
      setNewFragrance(createPrivateFragrance(form.fields));
    }
  }

  return (
    <Screen
      title="Private fragrance"
      isScrollable
      footer={
        <Button label={fragranceId ? 'Save' : 'Next'} onPress={handleSubmit} />
      }>
      <Notice
        icon="lock-outline"
        message="It stays in your Vault. Other members can’t find it, and it can’t be tagged in posts."
      />
      <FragranceFields form={form} />
      <DiscardChangesGuard
        hasChanges={form.hasChanges && !newFragrance}
        isSaved={isSaved}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  flushRow: {paddingHorizontal: 0, paddingVertical: 0},
});
