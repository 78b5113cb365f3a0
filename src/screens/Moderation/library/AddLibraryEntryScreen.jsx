import Notice from '../../../components/Notice';
import {useToast} from '../../../hooks/useToast';
import {
  useAddLibraryEntryMutation,
  useApproveSuggestionMutation,
} from '../../../queries/libraryEditor';
import EntryForm from './EntryForm';

/** Params: `{suggestion?}`. Saving a suggestion approves it. */
export default function AddLibraryEntryScreen({route}) {
  const suggestion = route.params?.suggestion;
  const [addEntry] = useAddLibraryEntryMutation();
  const [approveSuggestion] = useApproveSuggestionMutation();
  const showToast = useToast();

  async function saveEntry(entry) {
    const request = suggestion
      ? approveSuggestion({suggestionId: suggestion.id, entry})
      : addEntry(entry);
    await request.unwrap();
    showToast(`${entry.name} is in the library`);
  }

  return (
    <EntryForm
      title={suggestion ? 'Approve suggestion' : 'Add a fragrance'}
      source={suggestion ?? {}}
      saveLabel="Add to the library"
      onSave={saveEntry}>
      {suggestion && (
        <Notice message="Check and complete the member’s details. Their bottles will move to the new entry." />
      )}
    </EntryForm>
  );
}
