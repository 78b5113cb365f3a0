import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import {useAddToVault} from '../../hooks/useAddToVault';
import Comparison, {ComparisonSkeleton} from './Comparison';
import {useDupes} from './useDupes';

export default function ComparisonScreen({navigation, route}) {
  const {fragranceId, dupeId} = route.params;
  const {originalQuery, dupesQuery} = useDupes(fragranceId);
  const addToVault = useAddToVault();
  const dupe = dupesQuery.currentData?.items.find(
    ({fragrance}) => fragrance.id === dupeId,
  );
  const unlistedState = (
    <EmptyState
      icon="compare-horizontal"
      title="This isn’t one of your matches">
      <Button
        label="See the closest matches"
        onPress={() => navigation.replace('DupeFinder', {fragranceId})}
      />
    </EmptyState>
  );

  return (
    <Screen
      title="Comparison"
      isScrollable
      footer={
        dupe && (
          <Button
            label="Add the alternative to my wishlist"
            onPress={() => addToVault(dupe.fragrance, {status: 'wishlist'})}
          />
        )
      }>
      <QueryBoundary query={originalQuery} skeleton={<ComparisonSkeleton />}>
        {original => (
          <QueryBoundary query={dupesQuery} skeleton={<ComparisonSkeleton />}>
            {() =>
              dupe ? (
                <Comparison original={original} dupe={dupe} />
              ) : (
                unlistedState
              )
            }
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
