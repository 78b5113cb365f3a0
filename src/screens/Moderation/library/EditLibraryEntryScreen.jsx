import {useState} from 'react';

import Notice from '../../../components/Notice';
import QueryBoundary from '../../../components/QueryBoundary';
import Screen from '../../../components/Screen';
import RowSkeleton from '../../../components/skeleton/RowSkeleton';
import {useToast} from '../../../hooks/useToast';
import {
  useEditLibraryEntryMutation,
  useGetLibraryEntryQuery,
} from '../../../queries/libraryEditor';
import EntryForm from './EntryForm';
import EntryMenu from './EntryMenu';

/** Params: `{fragranceId}`. */
export default function EditLibraryEntryScreen({route}) {
  const query = useGetLibraryEntryQuery(route.params.fragranceId);
  const storedEntry = query.currentData;
  const [editEntry] = useEditLibraryEntryMutation();
  const [isMerged, setIsMerged] = useState(false);
  const showToast = useToast();

  async function saveEntry(entry) {
    await editEntry({fragranceId: storedEntry.id, entry}).unwrap();
    showToast('Changes saved');
  }

  if (!storedEntry) {
    return (
      <Screen title="Edit fragrance">
        <QueryBoundary
          query={query}
          skeleton={<RowSkeleton hasRoundImage={false} />}
        />
      </Screen>
    );
  }
  return (
    <EntryForm
      // After a colleague's merge the id redirects, and the form must start again.
      key={storedEntry.id}
      title="Edit fragrance"
      actions={
        <EntryMenu entry={storedEntry} onMerged={() => setIsMerged(true)} />
      }
      source={storedEntry}
      saveLabel="Save"
      onSave={saveEntry}
      isClosed={isMerged}>
      {storedEntry.isRetired && (
        <Notice
          icon="archive-outline"
          message="Retired. It stays in Vaults and posts, but search, dupes and scans don’t offer it."
        />
      )}
    </EntryForm>
  );
}
