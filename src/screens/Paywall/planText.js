import {getStoreDetails} from '../../device/billing';

export const PERIOD_NAMES = {monthly: 'month', yearly: 'year'};

export function describePurchaseAction({trialDays}) {
  return trialDays > 0 ? `Start ${trialDays}-day free trial` : 'Subscribe';
}

export function describeCharge({id, priceText, trialDays}) {
  const charge = `${priceText} a ${PERIOD_NAMES[id]}`;
  return trialDays > 0
    ? `${charge} after ${trialDays} days free`
    : `${charge}, starting today`;
}

export function describeRenewalTerms({id, priceText, trialDays}) {
  const period = PERIOD_NAMES[id];
  const hasTrial = trialDays > 0;
  return (
    `You pay ${priceText} through ${getStoreDetails().name} ${hasTrial ? 'when the trial ends' : 'now'}, and again each ${period} until you cancel. ` +
    `To avoid the next charge, cancel in your store account at least 24 hours before the ${hasTrial ? `trial or ${period}` : period} ends. ` +
    'If Pro ends, nothing in your Vault is deleted.'
  );
}
