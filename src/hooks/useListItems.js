import {useMemo} from 'react';

/** The items of a paged or single-page query. Undefined until it has loaded. */
export function useListItems(query) {
  // The previous argument's items show while loading, but not after a failure.
  const data = query.isError ? query.currentData : query.data;
  return useMemo(
    () => data && (data.pages ?? [data]).flatMap(page => page.items),
    [data],
  );
}
