import {FREE_BOTTLE_LIMIT} from '@spritzfolk/rules/bottles';
import {FREE_SCAN_LIMIT} from '@spritzfolk/rules/scans';
import {screen, waitFor} from '@testing-library/react-native';

import {createError} from '../../fakeApi/errors';
import {fillVault} from '../../support/vault';
import {
  device,
  expectRole,
  expectText,
  failRequests,
  fakeApi,
  fillField,
  renderApp,
  tapBottomTab,
  tapButton,
} from '../support/renderApp';

const PHOTO = {
  kind: 'photo',
  uri: 'file:///label.jpg',
  name: 'label.jpg',
  mimeType: 'image/jpeg',
};

let member;

beforeEach(async () => {
  member = await fakeApi.createMember();
  device.picker.takePhoto.mockResolvedValue([PHOTO]);
});

async function openScan() {
  await renderApp(member);
  await tapBottomTab('Scan');
  await tapButton('Scan a label');
}

function denyPermission(deniedName) {
  device.permissions.check.mockImplementation(async name =>
    name === deniedName ? 'denied' : 'granted',
  );
}

test('a confirmed candidate opens the Bottle editor with the label’s size', async () => {
  fakeApi.state.scanResult.sizeMl = 35;
  await openScan();
  await tapButton('Take photo');
  await tapButton(/Best match/);
  expect(await screen.findByDisplayValue(/^35/)).toBeOnTheScreen();
  expect((await member.get('/me')).scansUsed).toBe(1);
});

test('the counter shows the free scans left', async () => {
  fakeApi.state.users[0].scansUsed = 2;
  await openScan();
  await expectText('3 of 5 free scans left');
});

test('candidates that rest on the house alone have no best match', async () => {
  fakeApi.state.scanResult.isNameRead = false;
  await openScan();
  await tapButton('Take photo');
  await expectRole('heading', 'Looks like Creed');
  expect(screen.queryByText('Best match')).not.toBeOnTheScreen();
});

test('after no match, a manual search spends no scan', async () => {
  fakeApi.state.scanResult.candidates = [];
  await openScan();
  await tapButton('Take photo');
  await expectText('No match this time');
  await tapButton('Search by name');
  await fillField('Search by name or house', 'khamrah');
  await tapButton(/Khamrah EDP/);
  await expectRole('button', /^Save/);
  expect((await member.get('/me')).scansUsed).toBe(0);
});

test('a failed scan is retried with the same photo', async () => {
  await openScan();
  failRequests(
    'POST /scans',
    createError(503, 'scan_busy', 'Try again in a moment.'),
  );
  await tapButton('Take photo');
  await expectText('Try again in a moment.');
  fakeApi.intercept(null);
  await tapButton('Try again');
  await expectRole('heading', 'Is this yours?');
  expect(device.picker.takePhoto).toHaveBeenCalledTimes(1);
});

test('a full free Vault opens the Paywall instead of the scan', async () => {
  await fillVault(member, FREE_BOTTLE_LIMIT);
  await openScan();
  await expectRole('heading', 'Spritzfolk Pro');
});

test('the Paywall opens when another phone has used the last scan', async () => {
  await openScan();
  await tapButton('Take photo');
  await expectRole('heading', 'Is this yours?');
  fakeApi.state.users[0].scansUsed = FREE_SCAN_LIMIT;
  await tapButton(/Best match/);
  await expectRole('heading', 'Spritzfolk Pro');
});

test('offline, the screen says why it cannot scan', async () => {
  await openScan();
  await expectRole('heading', 'Fill the frame with the label');
  await fakeApi.close();
  device.subscribeToNetwork.mock.lastCall[0](false);
  await waitFor(() => {
    expect(screen.getByText(/Scanning needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  });
});

test('refusing the camera prompt leads to the system settings', async () => {
  device.permissions.request.mockResolvedValue('denied');
  await openScan();
  await tapButton('Take photo');
  await tapButton('Open Settings');
  expect(device.permissions.openSettings).toHaveBeenCalled();
  expect(device.picker.takePhoto).not.toHaveBeenCalled();
});

test('with photo access denied, only the camera is offered', async () => {
  denyPermission('photos');
  await openScan();
  await expectRole('button', 'Take photo');
  await waitFor(() =>
    expect(
      screen.queryByRole('button', {name: 'Choose photo'}),
    ).not.toBeOnTheScreen(),
  );
});
