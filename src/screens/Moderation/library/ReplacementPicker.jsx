import {formatEntryName} from '@spritzfolk/rules/libraryEntries';
import {useState} from 'react';

import ConfirmDialog from '../../../components/ConfirmDialog';
import FragrancePicker from '../../../components/fragrance/FragrancePicker';

/**
 * Picks the library entry that replaces `source`, a duplicate or a suggestion,
 * then asks before calling `onConfirm(replacement)`. It stays mounted, because
 * the picker closes before the question.
 */
export default function ReplacementPicker({
  source,
  isPicking,
  onPickerClose,
  confirmLabel,
  onConfirm,
}) {
  const [replacement, setReplacement] = useState(null);
  return (
    <>
      {isPicking && (
        <FragrancePicker
          initialText={source.name}
          onPick={setReplacement}
          onClose={onPickerClose}
        />
      )}
      {replacement && (
        <ConfirmDialog
          title="Are they the same?"
          message={`${formatEntryName(source)} becomes ${formatEntryName(replacement)} wherever it’s used. This can’t be undone.`}
          confirmLabel={confirmLabel}
          isDestructive
          onConfirm={() => onConfirm(replacement)}
          onClose={() => setReplacement(null)}
        />
      )}
    </>
  );
}
