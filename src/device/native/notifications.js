import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {colors} from '../../theme';

const REMINDER_CHANNEL = {id: 'reminders', name: 'Low-juice reminders'};
const ACTIVITY_CHANNEL = {id: 'activity', name: 'Replies, follows and likes'};

async function displayNotification({id, type, title, body, url}) {
  const {authorizationStatus} = await notifee.requestPermission();
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return;
  }
  const channel = type === 'reminder' ? REMINDER_CHANNEL : ACTIVITY_CHANNEL;
  await notifee.createChannel({...channel, importance: AndroidImportance.HIGH});
  // Notifee rejects a key whose value is undefined.
  await notifee.displayNotification({
    ...(id && {id}),
    title,
    body,
    data: {type, ...(url && {url})},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: colors.primary,
      // Without it, a tap does not open the app.
      pressAction: {id: 'default'},
    },
  });
}

/**
 * Displays system notifications and reports taps. Call it once, from the entry
 * point: Notifee needs its background handler before the app renders.
 */
export function createNotificationPresenter() {
  const handlers = new Set();
  let pendingMessage = null;

  function reportTap({notification}) {
    const {title, body, data} = notification;
    const message = {...data, title, body, isOpened: true};
    pendingMessage = handlers.size === 0 ? message : null;
    handlers.forEach(handler => handler(message));
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      reportTap(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(detail => detail && reportTap(detail));
  }

  return {
    display: displayNotification,
    onMessage(handler) {
      handlers.add(handler);
      if (pendingMessage) {
        handler(pendingMessage);
        pendingMessage = null;
      }
      return () => handlers.delete(handler);
    },
  };
}
