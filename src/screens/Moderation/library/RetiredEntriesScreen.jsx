import EmptyState from '../../../components/EmptyState';
import FragranceRow from '../../../components/fragrance/FragranceRow';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import RowSkeleton from '../../../components/skeleton/RowSkeleton';
import {useListRetiredEntriesQuery} from '../../../queries/libraryEditor';

export default function RetiredEntriesScreen({navigation}) {
  const query = useListRetiredEntriesQuery();
  const openEntry = ({id}) =>
    navigation.push('EditLibraryEntry', {fragranceId: id});

  return (
    <Screen title="Retired entries">
      <PagedList
        query={query}
        renderItem={({item}) => (
          <FragranceRow fragrance={item} onPress={openEntry} />
        )}
        skeleton={<RowSkeleton hasRoundImage={false} />}
        emptyState={
          <EmptyState
            icon="archive-outline"
            title="Nothing is retired"
            message="Retire an entry from the menu of its editor. You can bring it back from here."
          />
        }
      />
    </Screen>
  );
}
