import {useEffect, useState} from 'react';

import {requestStore} from '../../device/storeClient';

const POLL_INTERVAL_MS = 1000;
const OUTCOME_LABELS = {
  success: 'Succeeds',
  cancellation: 'Is cancelled',
  failure: 'Fails',
};
const EVENT_LABELS = {
  DID_RENEW: 'Renew',
  DID_CHANGE_RENEWAL_STATUS: 'Cancel',
  DID_FAIL_TO_RENEW: 'Fail renewal',
  EXPIRED: 'Lapse',
  REFUND: 'Refund',
};

const callStore = (path, body) =>
  requestStore(window.location.origin, path, body);

function Subscription({id, handle, plan, isTrial, isActive}) {
  const activeStatus = isTrial ? 'trial' : 'paid';
  return (
    <li className="subscription">
      <code>{handle ?? 'No account'}</code>
      <small>
        {plan}, {isActive ? activeStatus : 'ended'}
      </small>
      <div>
        {Object.entries(EVENT_LABELS).map(([type, label]) => (
          <button
            key={type}
            disabled={!isActive && type !== 'DID_RENEW'}
            onClick={() => callStore('/events', {id, type})}>
            {label}
          </button>
        ))}
      </div>
    </li>
  );
}

export default function Store() {
  const [state, setState] = useState(null);

  useEffect(() => {
    const fetchState = () =>
      callStore('/state').then(setState, () => setState(null));
    const intervalId = setInterval(fetchState, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <section>
      <h2>Store</h2>
      <p>Purchases cost nothing here. The yearly plan starts with its trial.</p>
      {state && (
        <>
          <label>
            A purchase
            <select
              defaultValue={state.purchaseOutcome}
              onChange={event =>
                callStore('/purchase-outcome', {outcome: event.target.value})
              }>
              {Object.entries(OUTCOME_LABELS).map(([outcome, label]) => (
                <option key={outcome} value={outcome}>
                  {label}
                </option>
              ))}
            </select>
          </label>
          <ul>
            {state.subscriptions.map(subscription => (
              <Subscription key={subscription.id} {...subscription} />
            ))}
          </ul>
        </>
      )}
    </section>
  );
}
