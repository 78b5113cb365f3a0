export const STORES = ['appStore', 'googlePlay'];

/** Each plan's product id, the same in both stores. */
export const PRODUCT_IDS = {
  monthly: 'com.spritzfolk.pro.monthly',
  yearly: 'com.spritzfolk.pro.yearly',
};

export function findPlanId(productId) {
  return Object.keys(PRODUCT_IDS).find(
    planId => PRODUCT_IDS[planId] === productId,
  );
}

/** Rounds down, so that the Paywall never overstates the saving. */
export function computeYearlySavingsPct(monthlyPrice, yearlyPrice) {
  const twelveMonthsPrice = 12 * monthlyPrice;
  const savings = Math.max(twelveMonthsPrice - yearlyPrice, 0);
  return Math.floor((100 * savings) / twelveMonthsPrice);
}
