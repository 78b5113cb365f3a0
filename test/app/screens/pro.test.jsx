import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {PLANS} from '../../../dev/server/storeEvents';
import {
  device,
  expectText,
  failRequests,
  fakeApi,
  renderApp,
  tap,
  tapButton,
} from '../support/renderApp';
import {createReceipt, createTestBilling} from '../support/testBilling';

let member, user;

beforeEach(async () => {
  device.billing = createTestBilling();
  member = await fakeApi.createMember();
  [user] = fakeApi.state.users;
});

describe('Paywall', () => {
  test('states the charge and its renewal before the trial starts', async () => {
    await renderApp(member, 'pro');
    await expectText('$39.99 a year after 7 days free');
    await expectText(
      /when the trial ends, and again each year until you cancel/,
    );
  });

  test('names the feature that led there', async () => {
    await renderApp(member, 'pro?feature=scans');
    await expectText('Keep scanning labels');
  });

  test('offers no trial to a member who has used it', async () => {
    device.billing.getPlans.mockResolvedValue(
      PLANS.map(plan => ({...plan, trialDays: 0})),
    );
    await renderApp(member, 'pro');
    await expectText('$39.99 a year, starting today');
    expect(screen.queryByText(/trial/)).not.toBeOnTheScreen();
  });

  test('buys the chosen plan and goes back', async () => {
    await renderApp(member, 'settings');
    await tapButton(/Upgrade to Pro/);
    await tap('radio', /Monthly/);
    await tapButton('Subscribe');
    await expectText('Pro, monthly plan');
  });

  test('stays open without an error when the purchase is cancelled', async () => {
    device.billing.purchase.mockResolvedValue(null);
    await renderApp(member, 'pro');
    await tapButton('Start 7-day free trial');
    await screen.findByRole('button', {
      name: 'Start 7-day free trial',
      busy: false,
    });
    expect(device.billing.purchase).toHaveBeenCalledWith('yearly');
    expect(fakeApi.requests).not.toContain('POST /me/receipts');
  });

  test('shows the store’s error', async () => {
    device.billing.purchase.mockRejectedValue(new Error('Card declined.'));
    await renderApp(member, 'pro');
    await tapButton('Start 7-day free trial');
    await expectText('Card declined.');
  });

  test('says that the purchase is safe when the server cannot confirm it', async () => {
    failRequests('POST /me/receipts');
    await renderApp(member, 'pro');
    await tapButton('Start 7-day free trial');
    await expectText(/Your purchase is safe/);
  });

  test('loads the plans again after a failure', async () => {
    device.billing.getPlans.mockRejectedValueOnce(new Error('No store.'));
    await renderApp(member, 'pro');
    await tapButton('Try again');
    await expectText('$39.99');
  });

  test('says that purchases are unavailable in a build with no Billing', async () => {
    device.billing = null;
    await renderApp(member, 'pro');
    await expectText(/Purchases are unavailable/);
  });

  test('explains that a restored purchase belongs to another account', async () => {
    const owner = await fakeApi.createMember();
    await owner.post('/me/receipts', createReceipt('monthly'));
    device.billing.restore.mockResolvedValue(createReceipt('monthly'));
    await renderApp(member, 'pro');
    await tapButton('Restore purchase');
    await expectText(/belongs to another Spritzfolk account/);
  });

  test('sells nothing to a Pro member', async () => {
    await renderApp(await fakeApi.createMember({isPro: true}), 'pro');
    await expectText('You have Pro');
    expect(device.billing.getPlans).not.toHaveBeenCalled();
  });
});

describe('Settings', () => {
  test.each([
    ['Renews on 15 Jan 2100', 'monthly', {willRenew: true}],
    ['Free trial until 15 Jan 2100', 'yearly', {willRenew: true}],
    [
      'Cancelled. You have Pro until 15 Jan 2100.',
      'yearly',
      {willRenew: false},
    ],
    [/^Your payment failed/, 'monthly', {isInGracePeriod: true}],
  ])('shows the status %s', async (status, planId, subscription) => {
    await member.post('/me/receipts', createReceipt(planId));
    Object.assign(user.subscription, subscription);
    await renderApp(member, 'settings');
    await expectText(status);
  });

  test('manages the subscription in the store that bills it', async () => {
    await member.post('/me/receipts', createReceipt('monthly'));
    Object.assign(user.subscription, {store: 'googlePlay', willRenew: true});
    await renderApp(member, 'settings');
    await expectText(/^Renews on/);
    await tapButton(/Manage subscription/);
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });

  test('restores a purchase', async () => {
    device.billing.restore.mockResolvedValue(createReceipt('monthly'));
    await renderApp(member, 'settings');
    await tapButton('Restore purchase');
    await expectText('Pro, monthly plan');
  });

  test('says when there is nothing to restore', async () => {
    await renderApp(member, 'settings');
    await tapButton('Restore purchase');
    await expectText(/no active Pro subscription/);
  });
});

describe('entitlement', () => {
  test('a purchase that never reached the server is delivered at launch', async () => {
    device.billing.getEntitlement.mockResolvedValue(createReceipt('monthly'));
    await renderApp(member, 'settings');
    await expectText('Pro, monthly plan');
  });

  test('a server event ends Pro', async () => {
    await member.post('/me/receipts', createReceipt('monthly'));
    user.subscription.willRenew = true;
    await renderApp(member, 'settings');
    await expectText(/^Renews on/);
    await waitFor(() => expect(device.push.onMessage).toHaveBeenCalled());

    user.pro.active = false;
    const [handleMessage] = device.push.onMessage.mock.lastCall;
    handleMessage({type: 'entitlement', isOpened: false});
    await expectText('Free plan');
  });

  test('expired Pro ends at launch when the server cannot answer', async () => {
    await member.post('/me/receipts', createReceipt('monthly'));
    user.pro.expiresAt = new Date(2020, 0, 15).toISOString();
    await renderApp(member, 'settings');
    failRequests('GET /me');
    await expectText(/^Pro ended on 15 Jan 2020/);
  });
});
