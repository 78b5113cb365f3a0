import {api} from './api';
import {sendRequest} from './client';

/** Resolves to the account, with Pro active. */
export function submitReceipt(receipt) {
  return sendRequest({method: 'POST', url: '/me/receipts', data: receipt});
}

export const {useGetPlansQuery, useGetSubscriptionQuery} = api.injectEndpoints({
  endpoints: build => ({
    getPlans: build.query({
      queryFn: billing =>
        billing.getPlans().then(
          plans => ({
            data: Object.fromEntries(plans.map(plan => [plan.id, plan])),
          }),
          ({message}) => ({error: {message}}),
        ),
    }),
    getSubscription: build.query({
      query: () => ({url: '/me/subscription'}),
      providesTags: ['Subscription'],
    }),
  }),
});
