import {useListPopularFragrancesQuery} from '../../queries/explore';
import {useSearchFragrancesQuery} from '../../queries/search';
import EmptyState from '../EmptyState';
import ListHeading from '../ListHeading';
import PagedList from '../PagedList';
import RowSkeleton from '../skeleton/RowSkeleton';
import FragranceRow from './FragranceRow';

/** Lists matches for `searchText`, or popular fragrances while it is empty. */
export default function FragranceSearchResults({searchText, onPress}) {
  const searchQuery = useSearchFragrancesQuery(searchText, {skip: !searchText});
  const popularQuery = useListPopularFragrancesQuery(undefined, {
    skip: Boolean(searchText),
  });
  return (
    <PagedList
      query={searchText ? searchQuery : popularQuery}
      ListHeaderComponent={searchText ? null : <ListHeading title="Popular" />}
      renderItem={({item}) => (
        <FragranceRow fragrance={item} onPress={onPress} />
      )}
      skeleton={<RowSkeleton hasRoundImage={false} />}
      emptyState={
        <EmptyState
          icon="magnify"
          title="No fragrances found"
          message="Try the house and one word of the name."
        />
      }
    />
  );
}
