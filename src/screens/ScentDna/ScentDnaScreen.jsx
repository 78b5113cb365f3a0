import {
  computeScentProfile,
  weighFragrances,
} from '@spritzfolk/rules/scentProfile';
import {useDeferredValue, useMemo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import Screen from '../../components/Screen';
import {selectOwnedBottles} from '../../store/vault/selectors';
import {spacing} from '../../theme';
import VaultBoundary from '../Vault/VaultBoundary';
import EmptyProfile from './EmptyProfile';
import HomeScents from './HomeScents';
import LayeringIdeas from './LayeringIdeas';
import ProfileSummary from './ProfileSummary';

function ProfileSections({bottles, weightedFragrances}) {
  const profile = useMemo(
    () => computeScentProfile(weightedFragrances),
    [weightedFragrances],
  );
  // The radar fills the first screenful, so it renders before the rest.
  const showsLowerSections = useDeferredValue(true, false);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ProfileSummary bottles={bottles} profile={profile} />
      {showsLowerSections && (
        <>
          <LayeringIdeas
            bottles={bottles}
            weightedFragrances={weightedFragrances}
            profile={profile}
          />
          <HomeScents profile={profile} />
        </>
      )}
    </ScrollView>
  );
}

export default function ScentDnaScreen() {
  const bottles = useSelector(selectOwnedBottles);
  const weightedFragrances = useMemo(() => weighFragrances(bottles), [bottles]);
  return (
    <Screen title="Scent DNA">
      <VaultBoundary>
        {weightedFragrances.length > 0 ? (
          <ProfileSections
            bottles={bottles}
            weightedFragrances={weightedFragrances}
          />
        ) : (
          <ScrollView>
            <EmptyProfile hasBottles={bottles.length > 0} />
          </ScrollView>
        )}
      </VaultBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});
