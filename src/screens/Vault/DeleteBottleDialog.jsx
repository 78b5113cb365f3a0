import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {useDispatch} from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import {formatQuantity} from '../../format';
import {useToast} from '../../hooks/useToast';
import {deleteBottle} from '../../store/vault/actions';

export default function DeleteBottleDialog({bottle, onDeleted, onClose}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const name = formatFragranceName(bottle.fragrance);
  const wearCount = bottle.wears.length;

  function handleConfirm() {
    dispatch(deleteBottle(bottle.id));
    showToast(`${name} deleted`);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={`Delete ${name}?`}
      message={
        wearCount > 0
          ? `This also removes its ${formatQuantity(wearCount, 'wear')}. A bottle marked finished, sold or given away keeps its history.`
          : 'It will be removed from your Vault on all your phones.'
      }
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
