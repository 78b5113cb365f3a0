import {useNavigation} from '@react-navigation/native';
import {expandPrivateFragrance} from '@spritzfolk/rules/privateFragrances';
import {useState} from 'react';

import ActionSheet from '../../../components/ActionSheet';
import EmptyState from '../../../components/EmptyState';
import FragranceRow from '../../../components/fragrance/FragranceRow';
import PagedList from '../../../components/PagedList';
import RowSkeleton from '../../../components/skeleton/RowSkeleton';
import Text from '../../../components/Text';
import {formatAge} from '../../../format';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useToast} from '../../../hooks/useToast';
import {
  useDeclineSuggestionMutation,
  useListSuggestionsQuery,
  useMatchSuggestionMutation,
} from '../../../queries/libraryEditor';
import ReplacementPicker from './ReplacementPicker';

export default function SuggestionList({header}) {
  const navigation = useNavigation();
  const query = useListSuggestionsQuery();
  const [matchSuggestion] = useMatchSuggestionMutation();
  const [declineSuggestion] = useDeclineSuggestionMutation();
  const [suggestion, setSuggestion] = useState(null);
  const [overlayName, setOverlayName] = useState(null);
  const showToast = useToast();
  const closeOverlay = () => setOverlayName(null);

  function openMenu(selectedSuggestion) {
    setSuggestion(selectedSuggestion);
    setOverlayName('menu');
  }

  async function handleMatch({id: fragranceId}) {
    await matchSuggestion({suggestionId: suggestion.id, fragranceId}).unwrap();
    showToast('Suggestion matched');
  }

  const [handleDecline] = useAsyncAction(async () => {
    await declineSuggestion(suggestion.id).unwrap();
    showToast('Suggestion declined');
  });

  const actions = [
    {
      label: 'Approve as a new entry',
      icon: 'plus',
      onPress: () => navigation.push('AddLibraryEntry', {suggestion}),
    },
    {
      label: 'Match to an existing entry',
      icon: 'call-merge',
      onPress: () => setOverlayName('picker'),
    },
    {
      label: 'Decline',
      description: 'It stays private in the member’s Vault.',
      icon: 'close',
      isDestructive: true,
      onPress: handleDecline,
    },
  ];

  return (
    <>
      <PagedList
        query={query}
        ListHeaderComponent={header}
        renderItem={({item}) => (
          <FragranceRow
            fragrance={expandPrivateFragrance(item)}
            onPress={openMenu}
            accessory={
              <Text variant="caption" color="textSecondary">
                {formatAge(item.createdAt)}
              </Text>
            }
          />
        )}
        skeleton={<RowSkeleton count={3} hasRoundImage={false} />}
        emptyState={
          <EmptyState
            icon="lightbulb-outline"
            title="No suggestions waiting"
            message="Fragrances that members suggest from their Vaults appear here."
          />
        }
      />
      {overlayName === 'menu' && (
        <ActionSheet
          title={suggestion.name}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      <ReplacementPicker
        source={suggestion}
        isPicking={overlayName === 'picker'}
        onPickerClose={closeOverlay}
        confirmLabel="Match"
        onConfirm={handleMatch}
      />
    </>
  );
}
