import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createReminderPush} from '../../../src/device/native/reminderPush';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const CONTENT = {
  title: 'Running low',
  body: 'Aventus is at 15%.',
  url: 'spritzfolk://bottles/1',
};
const REMINDER = {...CONTENT, id: 'low-juice/1'};
const OPENED_MESSAGE = {...CONTENT, type: 'reminder', isOpened: true};

const handler = jest.fn();
let push;

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  push = createReminderPush();
});

async function displayReminder() {
  await push.schedule(REMINDER);
  return notifee.displayNotification.mock.lastCall[0];
}

async function emitEvent(methodName, type) {
  const [observer] = notifee[methodName].mock.lastCall;
  await observer({type, detail: {notification: await displayReminder()}});
}

test('register returns no token', async () => {
  expect(await push.register()).toBeNull();
});

test('a reminder is displayed in a channel that exists', async () => {
  const notification = await displayReminder();
  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notification).toMatchObject({
    id: REMINDER.id,
    android: {channelId: channel.id, pressAction: {id: 'default'}},
  });
});

test('nothing is displayed without permission', async () => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await push.schedule(REMINDER);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a tap from %s reaches the handler',
  async methodName => {
    push.onMessage(handler);
    await emitEvent(methodName, EventType.PRESS);
    expect(handler.mock.calls).toEqual([[OPENED_MESSAGE]]);
  },
);

test('a dismissal is not reported', async () => {
  push.onMessage(handler);
  await emitEvent('onForegroundEvent', EventType.DISMISSED);
  expect(handler).not.toHaveBeenCalled();
});

test('an unsubscribed handler is not called', async () => {
  const unsubscribe = push.onMessage(handler);
  unsubscribe();
  await emitEvent('onForegroundEvent', EventType.PRESS);
  expect(handler).not.toHaveBeenCalled();
});

test('a tap before any handler goes to the first handler only', async () => {
  const secondHandler = jest.fn();
  await emitEvent('onForegroundEvent', EventType.PRESS);
  push.onMessage(handler);
  push.onMessage(secondHandler);
  expect(handler.mock.calls).toEqual([[OPENED_MESSAGE]]);
  expect(secondHandler).not.toHaveBeenCalled();
});

test('the initial notification is reported on Android only', async () => {
  const initialDetail = Promise.resolve({
    notification: await displayReminder(),
  });
  notifee.getInitialNotification.mockReturnValue(initialDetail);
  createReminderPush().onMessage(handler);
  await initialDetail;
  expect(handler.mock.calls).toEqual(
    Platform.select({ios: [], android: [[OPENED_MESSAGE]]}),
  );
});
