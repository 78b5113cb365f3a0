import {useNavigation} from '@react-navigation/native';
import {formatTag} from '@spritzfolk/rules/tags';
import {useState} from 'react';

import EmptyState from '../../components/EmptyState';
import FragranceSearchResults from '../../components/fragrance/FragranceSearchResults';
import {useOpenFragrance} from '../../components/fragrance/useOpenFragrance';
import ListHeading from '../../components/ListHeading';
import ListRow from '../../components/ListRow';
import MemberList from '../../components/member/MemberList';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchHeader from '../../components/SearchHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import RowSkeleton from '../../components/skeleton/RowSkeleton';
import {formatCappedCount, pluralize} from '../../format';
import {useSearchText} from '../../hooks/useSearchText';
import {useListSuggestedMembersQuery} from '../../queries/members';
import {useSearchPeopleQuery, useSearchTagsQuery} from '../../queries/search';

function PeopleResults({searchText}) {
  const searchQuery = useSearchPeopleQuery(searchText, {skip: !searchText});
  const suggestionsQuery = useListSuggestedMembersQuery(undefined, {
    skip: Boolean(searchText),
  });
  const hasSuggestions = !searchText && suggestionsQuery.data?.items.length > 0;
  return (
    <MemberList
      query={searchText ? searchQuery : suggestionsQuery}
      ListHeaderComponent={
        hasSuggestions ? <ListHeading title="Collectors to follow" /> : null
      }
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title={searchText ? 'No collectors found' : 'Find collectors'}
          message="Search by name or @handle."
        />
      }
    />
  );
}

function FragranceResults({searchText}) {
  const openFragrance = useOpenFragrance();
  return (
    <FragranceSearchResults searchText={searchText} onPress={openFragrance} />
  );
}

function TagResults({searchText}) {
  const navigation = useNavigation();
  const query = useSearchTagsQuery(searchText || '#');
  return (
    <PagedList
      query={query}
      keyExtractor={item => item.tag}
      renderItem={({item: {tag, postCount}}) => (
        <ListRow
          label={formatTag(tag)}
          description={`${formatCappedCount(postCount)} ${pluralize(postCount, 'post')}`}
          onPress={() => navigation.push('Tag', {tag})}
        />
      )}
      skeleton={<RowSkeleton hasRoundImage={false} />}
      emptyState={
        <EmptyState
          icon="pound"
          title="No tags found"
          message="Use it in a post to start it."
        />
      }
    />
  );
}

const TABS = [
  {key: 'people', label: 'People', Results: PeopleResults},
  {key: 'fragrances', label: 'Fragrances', Results: FragranceResults},
  {key: 'tags', label: 'Tags', Results: TagResults},
];
const TAB_KEYS_BY_PREFIX = {'@': 'people', '#': 'tags'};

export default function SearchScreen({navigation}) {
  const {text, setText, searchText} = useSearchText();
  const [selectedKey, setSelectedKey] = useState('fragrances');
  const {Results} = TABS.find(tab => tab.key === selectedKey);

  function handleTextChange(newText) {
    setText(newText);
    setSelectedKey(TAB_KEYS_BY_PREFIX[newText[0]] ?? selectedKey);
  }

  return (
    <Screen
      header={
        <SearchHeader
          placeholder="Search Spritzfolk"
          text={text}
          onChangeText={handleTextChange}
          onBack={navigation.goBack}
        />
      }>
      <SegmentedTabs
        tabs={TABS}
        selectedKey={selectedKey}
        onSelect={setSelectedKey}
      />
      <Results searchText={searchText} />
    </Screen>
  );
}
