import {useNavigation} from '@react-navigation/native';
import {countRemainingScans} from '@spritzfolk/rules/scans';
import {useSelector} from 'react-redux';

import {useRequireFreeSlot} from '../../hooks/useAddToVault';
import {selectAccount} from '../../store/session/slice';

export function selectRemainingScanCount(state) {
  const account = selectAccount(state);
  return account ? countRemainingScans(account) : 0;
}

/**
 * Returns `requireScan()`, which is true if the member has a scan left and room
 * for its bottle, and otherwise opens the Paywall.
 */
export function useRequireScan() {
  const navigation = useNavigation();
  const remainingCount = useSelector(selectRemainingScanCount);
  const requireFreeSlot = useRequireFreeSlot();
  return () => {
    if (remainingCount === 0) {
      navigation.navigate('Paywall', {feature: 'scans'});
      return false;
    }
    return requireFreeSlot();
  };
}

export function useOpenScan() {
  const navigation = useNavigation();
  const requireScan = useRequireScan();
  return () => {
    if (requireScan()) {
      navigation.navigate('CameraScan');
    }
  };
}
