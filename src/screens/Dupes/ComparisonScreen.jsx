import {useNavigation} from '@react-navigation/native';
import {GONE_STATUSES, isOwned} from '@spritzfolk/rules/bottles';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import {useAddToVault} from '../../hooks/useAddToVault';
import {selectBottlesOfFragrance} from '../../store/vault/selectors';
import Comparison, {ComparisonSkeleton} from './Comparison';
import {useDupes} from './useDupes';

/** Offers the wishlist, or opens the entry that the member already has. */
function AlternativeButton({fragrance}) {
  const navigation = useNavigation();
  const addToVault = useAddToVault();
  const bottle = useSelector(state =>
    selectBottlesOfFragrance(state, fragrance.id).find(
      ({status}) => !GONE_STATUSES.includes(status),
    ),
  );
  return bottle ? (
    <Button
      label={
        isOwned(bottle) ? 'See it in your Vault' : 'See it on your wishlist'
      }
      variant="secondary"
      onPress={() => navigation.push('Bottle', {bottleId: bottle.id})}
    />
  ) : (
    <Button
      label="Add the alternative to my wishlist"
      onPress={() => addToVault(fragrance, {status: 'wishlist'})}
    />
  );
}

export default function ComparisonScreen({navigation, route}) {
  const {fragranceId, dupeId} = route.params;
  const {originalQuery, dupesQuery} = useDupes(fragranceId);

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
      footer={dupe && <AlternativeButton fragrance={dupe.fragrance} />}>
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
