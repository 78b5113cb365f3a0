import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {validateWearNote} from '@spritzfolk/rules/wears';
import {useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {v4 as generateUuid} from 'uuid';

import Button from '../../components/Button';
import DiscardChangesGuard from '../../components/DiscardChangesGuard';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import TextField from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {useToast} from '../../hooks/useToast';
import {deleteWears, saveWears} from '../../store/vault/actions';
import {selectBottle} from '../../store/vault/selectors';
import WearCalendar from './bottle/WearCalendar';
import {formatFullDay} from './captions';
import {pickChangedFields} from './editor/bottleForm';
import {useToday} from './useToday';

function parseFormValues(values) {
  return {fields: values, errors: {note: validateWearNote(values.note)}};
}

/** Params: `{bottleId, wearId?}`. Without `wearId` it logs a new wear. */
export default function WearEditorScreen({route}) {
  const {bottleId, wearId} = route.params;
  const dispatch = useDispatch();
  const store = useStore();
  const showToast = useToast();
  const today = useToday();
  const [bottle] = useState(() => selectBottle(store.getState(), bottleId));
  const [id] = useState(() => wearId ?? generateUuid());
  const wear = bottle.wears.find(candidate => candidate.id === id);
  const form = useForm(
    () => ({date: wear?.date ?? today, note: wear?.note ?? ''}),
    parseFormValues,
  );
  const [isSaved, setIsSaved] = useState(false);

  function handleSave() {
    if (form.validateForm()) {
      const changes = pickChangedFields(form.fields, wear ?? {});
      dispatch(saveWears([{id, bottleId, ...changes}]));
      showToast(wear ? 'Wear saved' : 'Wear logged');
      setIsSaved(true);
    }
  }

  function handleRemove() {
    dispatch(deleteWears([wear]));
    showToast('Wear removed', {
      label: 'Undo',
      action: saveWears([{id, bottleId, isDeleted: false}]),
    });
    setIsSaved(true);
  }

  return (
    <Screen
      title={wear ? 'Edit wear' : 'Log a wear'}
      actions={
        wear && (
          <IconButton
            icon="trash-can-outline"
            label="Remove wear"
            color="danger"
            onPress={handleRemove}
          />
        )
      }
      isScrollable
      footer={<Button label="Save" onPress={handleSave} />}>
      <Section
        title={formatFullDay(form.values.date)}
        subtitle={formatFragranceName(bottle.fragrance)}>
        <WearCalendar
          selectedDate={form.values.date}
          today={today}
          wornDates={new Set(bottle.wears.map(({date}) => date))}
          onSelect={date => form.setValue('date', date)}
        />
      </Section>
      <TextField
        label="Note"
        hint="Sprays, weather, compliments. Optional."
        multiline
        {...form.getInputProps('note')}
      />
      <DiscardChangesGuard hasChanges={form.hasChanges} isSaved={isSaved} />
    </Screen>
  );
}
