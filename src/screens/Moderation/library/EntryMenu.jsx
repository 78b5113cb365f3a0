import {useState} from 'react';

import ActionSheet from '../../../components/ActionSheet';
import IconButton from '../../../components/IconButton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useToast} from '../../../hooks/useToast';
import {
  useMergeLibraryEntriesMutation,
  useSetEntryRetiredMutation,
} from '../../../queries/libraryEditor';
import ReplacementPicker from './ReplacementPicker';

export default function EntryMenu({entry, onMerged}) {
  const [setEntryRetired] = useSetEntryRetiredMutation();
  const [mergeEntries] = useMergeLibraryEntriesMutation();
  const [overlayName, setOverlayName] = useState(null);
  const showToast = useToast();
  const closeOverlay = () => setOverlayName(null);

  const [toggleRetired] = useAsyncAction(async () => {
    const isRetired = !entry.isRetired;
    await setEntryRetired({fragranceId: entry.id, isRetired}).unwrap();
    showToast(isRetired ? 'Entry retired' : 'Back in the library');
  });

  async function mergeInto(target) {
    await mergeEntries({
      duplicateId: entry.id,
      fragranceId: target.id,
    }).unwrap();
    showToast('Entries merged');
    onMerged();
  }

  const actions = [
    {
      label: 'Merge into another entry',
      description: 'For a duplicate. Its bottles and tags follow.',
      icon: 'call-merge',
      onPress: () => setOverlayName('picker'),
    },
    entry.isRetired
      ? {
          label: 'Return to the library',
          icon: 'archive-arrow-up-outline',
          onPress: toggleRetired,
        }
      : {
          label: 'Retire',
          description: 'Takes it out of search, dupes and scans.',
          icon: 'archive-outline',
          onPress: toggleRetired,
        },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Merge or retire"
        onPress={() => setOverlayName('menu')}
      />
      {overlayName === 'menu' && (
        <ActionSheet
          title={entry.name}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      <ReplacementPicker
        source={entry}
        isPicking={overlayName === 'picker'}
        onPickerClose={closeOverlay}
        confirmLabel="Merge"
        onConfirm={mergeInto}
      />
    </>
  );
}
