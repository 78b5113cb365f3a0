import {APP_LINK_PREFIX} from '@spritzfolk/rules/links';
import {
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {Linking} from 'react-native';

import App from '../../../App';
import {SESSION_KEY} from '../../../src/store/session/saga';
import {storage, writeJson} from '../../../src/store/storage';
import {startFakeApi} from '../../fakeApi/start';
import {createTestDevice} from './testDevice';

/** A new fake API and test device for each test of the importing file. */
export let fakeApi;
export let device;

beforeEach(async () => {
  // The app runs on real timers and HTTP responses, which act() cannot wrap.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockClear();
  await storage.clear();
  fakeApi = await startFakeApi();
  device = createTestDevice(fakeApi.url);
});

afterEach(async () => {
  cleanup();
  await fakeApi.close();
  expect(console.error).not.toHaveBeenCalled();
});

/** Renders the whole app, signed in as `member` if given, at the link `path`. */
export async function renderApp(member, path = '') {
  if (member) {
    await writeJson(SESSION_KEY, {
      token: member.token,
      user: await member.get('/me'),
    });
  }
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(path ? APP_LINK_PREFIX + path : null);
  render(<App device={device} />);
}

export async function tap(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
}

export function tapButton(name) {
  return tap('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
