import {useSelector} from 'react-redux';

import {
  useGetFragranceQuery,
  useListDupesQuery,
} from '../../queries/fragrances';
import {selectIsPro} from '../../store/session/slice';

/** The queries for a fragrance and for the dupes of it that the member's plan includes. */
export function useDupes(fragranceId) {
  const isPro = useSelector(selectIsPro);
  return {
    isPro,
    originalQuery: useGetFragranceQuery(fragranceId),
    dupesQuery: useListDupesQuery({fragranceId, isPro}),
  };
}
