import {useState} from 'react';
import {useDispatch} from 'react-redux';

import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {formatQuantity, pluralize} from '../../format';
import {useToast} from '../../hooks/useToast';
import {addBottles} from '../../store/vault/actions';
import {convertToBottle} from './drafts';

function describeOmissions({undecidedCount, overLimitDrafts}) {
  return [
    undecidedCount > 0 &&
      `${undecidedCount} still ${pluralize(undecidedCount, 'needs', 'need')} a match.`,
    overLimitDrafts.size > 0 &&
      `${overLimitDrafts.size} won’t fit in a free Vault.`,
    'You can import the same sheet again later: it makes no doubles.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** @param plan The result of `planImport`. */
export default function AddBottlesButton({plan, onAdded}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const addedCount = plan.addedDrafts.length;
  const omittedCount = plan.undecidedCount + plan.overLimitDrafts.size;
  const bottlesLabel = formatQuantity(addedCount, 'bottle');

  // The drafts carry their ids, so a double tap adds each bottle once.
  function addDrafts() {
    dispatch(addBottles(plan.addedDrafts.map(convertToBottle)));
    showToast(`${bottlesLabel} added to your Vault`);
    onAdded();
  }

  return (
    <>
      <Button
        label={addedCount > 0 ? `Add ${bottlesLabel}` : 'Nothing to add'}
        disabled={addedCount === 0}
        onPress={omittedCount > 0 ? () => setIsConfirming(true) : addDrafts}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Leave out ${formatQuantity(omittedCount, 'row')}?`}
          message={describeOmissions(plan)}
          confirmLabel={`Add the other ${addedCount}`}
          cancelLabel="Keep checking"
          onConfirm={addDrafts}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
