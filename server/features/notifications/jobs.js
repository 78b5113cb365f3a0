import {buildAppLink} from '@spritzfolk/rules/links';
import {describeNotification} from '@spritzfolk/rules/notifications';

import {findViewerByUserId} from '../accounts/sessions.js';
import {PUSH_NOTIFICATION_JOB} from './events.js';
import {fetchNotifications} from './notifications.js';
import {sendPush} from './push.js';

function buildPushMessage(notification) {
  const {type, actor, postId, postText} = notification;
  return {
    type,
    title: `${actor.displayName} ${describeNotification(notification)}`,
    body: postText ?? `@${actor.handle}`,
    url: postId
      ? buildAppLink('post', postId)
      : buildAppLink('member', actor.handle),
  };
}

export default async function registerNotificationJobs(app) {
  if (!app.pushSender) {
    return;
  }
  app.jobs.register({
    name: PUSH_NOTIFICATION_JOB,
    // Reads at delivery, so a block or deletion in the meantime is honoured.
    async handler({notificationId, recipientId}) {
      const {db, settings} = app;
      const viewer = await findViewerByUserId(db, recipientId);
      const [notification] = viewer
        ? await fetchNotifications({db, settings, viewer}, [notificationId])
        : [];
      if (notification) {
        await sendPush(app, recipientId, buildPushMessage(notification));
      }
    },
  });
}
