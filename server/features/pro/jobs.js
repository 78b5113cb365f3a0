import {sendPush} from '../notifications/push.js';
import {createGooglePlay} from './googlePlay.js';
import {ACKNOWLEDGE_PURCHASE_JOB, PUSH_ENTITLEMENT_JOB} from './proStatus.js';

export default async function registerProJobs(app) {
  if (app.pushSender) {
    app.jobs.register({
      name: PUSH_ENTITLEMENT_JOB,
      handler: ({userId}) => sendPush(app, userId, {type: 'entitlement'}),
    });
  }
  if (app.settings.googlePlay) {
    const googlePlay = createGooglePlay(app.settings);
    // Google refunds a purchase that is not acknowledged within three days.
    app.jobs.register({
      name: ACKNOWLEDGE_PURCHASE_JOB,
      handler: ({purchaseToken}) =>
        googlePlay.acknowledgePurchase(purchaseToken),
    });
  }
}
