import {isRetryable} from '../../queries/client';
import {submitReceipt} from '../../queries/pro';
import {accountReceived} from '../session/slice';
import {toastShown} from '../toast/slice';

async function redeemReceipt(dispatch, receipt) {
  try {
    dispatch(accountReceived(await submitReceipt(receipt)));
  } catch (error) {
    throw isRetryable(error)
      ? new Error(
          'Your purchase is safe, but we couldn’t confirm it yet. Tap Restore in a moment.',
        )
      : error;
  }
}

/** The thunk resolves to false when the member cancels. */
export function purchasePlan(billing, planId) {
  return async dispatch => {
    const receipt = await billing.purchase(planId);
    if (!receipt) {
      return false;
    }
    await redeemReceipt(dispatch, receipt);
    dispatch(toastShown({message: 'Welcome to Spritzfolk Pro.'}));
    return true;
  };
}

export function restorePurchase(billing) {
  return async dispatch => {
    const receipt = await billing.restore();
    if (!receipt) {
      throw new Error(
        'This phone’s store account has no active Pro subscription.',
      );
    }
    await redeemReceipt(dispatch, receipt);
    dispatch(toastShown({message: 'Your Pro subscription is restored.'}));
  };
}
