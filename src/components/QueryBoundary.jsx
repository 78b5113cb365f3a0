import {useRetryOnReconnect} from '../hooks/useRetryOnReconnect';
import {isRetryable} from '../queries/client';
import ErrorState from './ErrorState';

/** Renders `skeleton`, the error state, or `children(data)` for one query. */
export default function QueryBoundary({query, skeleton, children}) {
  useRetryOnReconnect(query);
  const {currentData, isError, error} = query;
  const hasData = currentData !== undefined;
  // Cached data outlives a lost connection, but not a refusal.
  if (isError && !(hasData && isRetryable(error))) {
    return <ErrorState error={error} onRetry={query.refetch} />;
  }
  return hasData ? children(currentData) : skeleton;
}
