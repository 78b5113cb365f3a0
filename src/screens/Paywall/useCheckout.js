import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {useDevice} from '../../device/DeviceContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {purchasePlan, restorePurchase} from '../../store/pro/thunks';

/** Both `purchase(planId)` and `restore()` close the Paywall when they succeed. */
export function useCheckout() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {billing} = useDevice();
  const [errorMessage, setErrorMessage] = useState(null);
  const showError = error => setErrorMessage(error.message);

  function closePaywall() {
    // The member may have closed it while the store was working.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const [purchase, isPurchasing] = useAsyncAction(async planId => {
    setErrorMessage(null);
    const isPurchased = await dispatch(purchasePlan(billing, planId));
    if (isPurchased) {
      closePaywall();
    }
  }, showError);

  const [restore, isRestoring] = useAsyncAction(async () => {
    setErrorMessage(null);
    await dispatch(restorePurchase(billing));
    closePaywall();
  }, showError);

  return {purchase, isPurchasing, restore, isRestoring, errorMessage};
}
