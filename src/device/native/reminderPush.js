import {createNotificationPresenter} from './notifications';

/**
 * A Push that shows local reminders and receives no remote messages.
 * @returns {import('../push').Push}
 */
export function createReminderPush() {
  const presenter = createNotificationPresenter();
  return {
    register: async () => null,
    onMessage: presenter.onMessage,
    schedule: reminder => presenter.display({...reminder, type: 'reminder'}),
  };
}
