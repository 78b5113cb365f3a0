import {useNavigation} from '@react-navigation/native';
import {BOTTLE_DEFAULTS, isOwned} from '@spritzfolk/rules/bottles';
import {useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {v4 as generateUuid} from 'uuid';

import Button from '../../components/Button';
import DiscardChangesGuard from '../../components/DiscardChangesGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import {useRequireFreeSlot} from '../../hooks/useAddToVault';
import {useForm} from '../../hooks/useForm';
import {useToast} from '../../hooks/useToast';
import {addBottles, updateBottle} from '../../store/vault/actions';
import {
  selectBottle,
  selectBottles,
  selectBottlesOfFragrance,
} from '../../store/vault/selectors';
import {describeContents} from './captions';
import DeleteBottleDialog from './DeleteBottleDialog';
import BottleFields from './editor/BottleFields';
import {
  createFormValues,
  parseFormValues,
  pickBottleChanges,
} from './editor/bottleForm';
import MissingBottle from './MissingBottle';
import {VaultScreenBoundary} from './VaultBoundary';

function createNewBottle(state, {fragrance, sizeMl, status}) {
  const lastPurchase = selectBottles(state).findLast(
    bottle => bottle.purchasePrice !== null,
  );
  return {
    ...BOTTLE_DEFAULTS,
    // One id for the form's lifetime, so a double tap on Save makes one bottle.
    id: generateUuid(),
    fragrance,
    sizeMl: sizeMl ?? BOTTLE_DEFAULTS.sizeMl,
    status: status ?? BOTTLE_DEFAULTS.status,
    currency: lastPurchase?.currency ?? BOTTLE_DEFAULTS.currency,
  };
}

/** Returns `{bottle, isNew, duplicate?}`. Buying a wishlist entry edits that entry. */
function resolveSubject(state, params) {
  if (!params.fragrance) {
    return {bottle: selectBottle(state, params.bottleId), isNew: false};
  }
  const bottle = createNewBottle(state, params);
  const siblings = selectBottlesOfFragrance(state, params.fragrance.id);
  const wishlistEntry = siblings.find(({status}) => status === 'wishlist');
  const duplicate = siblings.find(isOwned) ?? wishlistEntry;
  if (wishlistEntry && isOwned(bottle)) {
    const sizeMl = params.sizeMl ?? wishlistEntry.sizeMl;
    const purchase = {...wishlistEntry, status: 'owned', sizeMl};
    return {bottle: purchase, isNew: true, duplicate: siblings.find(isOwned)};
  }
  return {bottle, isNew: true, duplicate};
}

function DuplicateNotice({bottle}) {
  const navigation = useNavigation();
  const location = isOwned(bottle) ? 'in your Vault' : 'on your wishlist';
  return (
    <Notice message={`Already ${location}`}>
      <Button
        label={`View it: ${describeContents(bottle)}`}
        variant="secondary"
        isCompact
        onPress={() => navigation.replace('Bottle', {bottleId: bottle.id})}
      />
    </Notice>
  );
}

function BottleForm({bottle, isNew, duplicate}) {
  const dispatch = useDispatch();
  const store = useStore();
  const showToast = useToast();
  const requireFreeSlot = useRequireFreeSlot();
  const form = useForm(() => createFormValues(bottle), parseFormValues);
  const [isSaved, setIsSaved] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function handleSave() {
    const {fields} = form;
    const needsSlot =
      isOwned(fields) && !isOwned(selectBottle(store.getState(), bottle.id));
    if (!form.validateForm() || (needsSlot && !requireFreeSlot())) {
      return;
    }
    if (isNew) {
      dispatch(addBottles([{...fields, id: bottle.id}]));
      const isWish = fields.status === 'wishlist';
      showToast(`Added to your ${isWish ? 'wishlist' : 'Vault'}`);
    } else if (form.hasChanges) {
      dispatch(updateBottle(bottle.id, pickBottleChanges(fields, bottle)));
    }
    setIsSaved(true);
  }

  return (
    <Screen
      title={isNew ? 'Add bottle' : 'Edit bottle'}
      isScrollable
      footer={
        <Button
          label={duplicate ? 'Add another' : 'Save'}
          onPress={handleSave}
        />
      }>
      {duplicate && <DuplicateNotice bottle={duplicate} />}
      <BottleFields form={form} />
      {!isNew && (
        <Button
          label="Delete bottle"
          variant="danger"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteBottleDialog
          bottle={bottle}
          onDeleted={() => setIsSaved(true)}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardChangesGuard
        hasChanges={form.hasChanges || (isNew && bottle.fragrance.isPrivate)}
        isSaved={isSaved}
      />
    </Screen>
  );
}

/** The form starts from a snapshot, so a pull cannot change it under the member. */
function BottleEditor({params}) {
  const store = useStore();
  const [subject] = useState(() => resolveSubject(store.getState(), params));
  return subject.bottle ? <BottleForm {...subject} /> : <MissingBottle />;
}

/** Params: `{bottleId}`, or `{fragrance, sizeMl?, status?}` for a new bottle. */
export default function BottleEditorScreen({route}) {
  return (
    <VaultScreenBoundary title="Bottle">
      <BottleEditor params={route.params} />
    </VaultScreenBoundary>
  );
}
