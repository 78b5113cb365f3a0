import {APP_LINK_PREFIX} from '@spritzfolk/rules/links';
import {
  cleanup,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';

import App from '../../../App';
import {SESSION_KEY} from '../../../src/store/session/saga';
import {storage, writeJson} from '../../../src/store/storage';
import {createError} from '../../fakeApi/errors';
import {startFakeApi} from '../../fakeApi/start';
import {createTestDevice} from './testDevice';

/** A new fake API and test device for each test of the importing file. */
export let fakeApi;
export let device;

beforeEach(async () => {
  // The app runs on real timers and HTTP responses, which act() cannot wrap.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error');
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

/**
 * Fires the event in the same tick as the query that finds its element enabled.
 * `fireEvent` ignores a disabled or unmounted element, and React can unmount
 * the result of a `findBy` query before its promise resolves.
 */
function fireWhenEnabled(description, queryElement, ...eventArguments) {
  return waitFor(() => {
    const element = queryElement();
    if (!element) {
      throw new Error(`No element has ${description}`);
    }
    expect(element).toBeEnabled();
    expect(element).not.toBeBusy();
    fireEvent(element, ...eventArguments);
  });
}

export function fireByLabel(label, ...eventArguments) {
  return fireWhenEnabled(
    `label "${label}"`,
    () => screen.queryByLabelText(label),
    ...eventArguments,
  );
}

export function fillField(label, text) {
  return fireByLabel(label, 'changeText', text);
}

export function tap(role, name) {
  return fireWhenEnabled(
    `role "${role}" and name "${name}"`,
    () => screen.queryByRole(role, {name}),
    'press',
  );
}

export function tapButton(name) {
  return tap('button', name);
}

/** Queries by label, because the tab bar's role differs between the platforms. */
export function tapBottomTab(name) {
  return fireByLabel(name, 'press');
}

export async function expectText(text) {
  await screen.findByText(text);
}

export async function expectLabel(label) {
  await screen.findByLabelText(label);
}

export async function expectRole(role, name) {
  await screen.findByRole(role, {name});
}

/** FlashList mounts its rows over several renders, so the count is polled. */
export function expectTextCount(text, expectedCount) {
  return waitFor(() =>
    expect(screen.queryAllByText(text).length).toBe(expectedCount),
  );
}

export function failRequests(
  failedLine,
  error = createError(503, 'unavailable', 'Try again in a moment.'),
) {
  fakeApi.intercept(requestLine => {
    if (requestLine === failedLine) {
      throw error;
    }
  });
}

/** Suspends requests equal to `deferredLine` until the result's `resolve` or `reject`. */
export function deferRequests(deferredLine) {
  const deferred = {};
  const promise = new Promise((resolve, reject) =>
    Object.assign(deferred, {resolve, reject}),
  );
  // A rejection before the first request arrives would otherwise be unhandled.
  promise.catch(() => {});
  fakeApi.intercept(requestLine => requestLine === deferredLine && promise);
  return deferred;
}

export function waitForRequest(requestLine) {
  return waitFor(() => expect(fakeApi.requests).toContain(requestLine));
}
