import {useMemo} from 'react';

/** The items of a paged or single-page query. Undefined until it has loaded. */
export function useListItems({data}) {
  return useMemo(
    () => data && (data.pages ?? [data]).flatMap(page => page.items),
    [data],
  );
}
