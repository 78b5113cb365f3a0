import {StackActions, useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';

import {selectFreeSlotCount} from '../store/vault/selectors';

/**
 * Returns `requireFreeSlot()`, which is true if the member may own one more
 * bottle, and otherwise opens the Paywall.
 */
export function useRequireFreeSlot() {
  const navigation = useNavigation();
  const store = useStore();
  return () => {
    const hasFreeSlot = selectFreeSlotCount(store.getState()) > 0;
    if (!hasFreeSlot) {
      navigation.navigate('Paywall', {feature: 'vault'});
    }
    return hasFreeSlot;
  };
}

/** Returns `addToVault(fragrance, {sizeMl?, status?, replacesScreen?})`. */
export function useAddToVault() {
  const navigation = useNavigation();
  const requireFreeSlot = useRequireFreeSlot();
  return (fragrance, {sizeMl, status = 'owned', replacesScreen} = {}) => {
    if (status !== 'owned' || requireFreeSlot()) {
      const open = replacesScreen ? StackActions.replace : StackActions.push;
      navigation.dispatch(open('BottleEditor', {fragrance, sizeMl, status}));
    }
  };
}
