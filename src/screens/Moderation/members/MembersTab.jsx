import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SingleChoiceField} from '../../../components/ChoiceFields';
import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import RowSkeleton from '../../../components/skeleton/RowSkeleton';
import TextField from '../../../components/TextField';
import {useSearchText} from '../../../hooks/useSearchText';
import {
  useListMemberGroupInfiniteQuery,
  useSearchModeratedMembersQuery,
} from '../../../queries/moderation';
import {spacing} from '../../../theme';
import ModeratedMemberRow from './ModeratedMemberRow';

const GROUP_OPTIONS = [
  ['staff', 'Official and staff'],
  ['suspended', 'Suspended'],
];

function ModeratedMemberList({query, emptyTitle}) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={query}
      renderItem={({item: member}) => (
        <ModeratedMemberRow
          member={member}
          onPress={() => navigation.push('ModerateMember', {userId: member.id})}
        />
      )}
      skeleton={<RowSkeleton />}
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title={emptyTitle}
          message="Search by handle or name to find any member."
        />
      }
    />
  );
}

function SearchResults({searchText}) {
  const query = useSearchModeratedMembersQuery(searchText);
  return <ModeratedMemberList query={query} emptyTitle="No members found" />;
}

function MemberGroup({group}) {
  const query = useListMemberGroupInfiniteQuery(group);
  return <ModeratedMemberList query={query} emptyTitle="No one here" />;
}

export default function MembersTab() {
  const {text, setText, searchText} = useSearchText();
  const [group, setGroup] = useState('staff');

  return (
    <>
      <View style={styles.filters}>
        <TextField
          label="Find a member"
          placeholder="Handle or name"
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {!searchText && (
          <SingleChoiceField
            label="Show"
            isLabelHidden
            options={GROUP_OPTIONS}
            value={group}
            onChange={setGroup}
          />
        )}
      </View>
      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <MemberGroup key={group} group={group} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
