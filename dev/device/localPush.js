import {v4 as generateUuid} from 'uuid';

const POLL_INTERVAL_MS = 1000;

/**
 * The local Push, which collects messages from the dev server's relay.
 * @param presenter Shows notifications: `{display(message), onMessage(handler)}`.
 */
export function createLocalPush({serverUrl, presenter}) {
  const token = generateUuid();
  const handlers = new Set();

  async function collectMessages() {
    const messages = await fetch(`${serverUrl}/dev-api/pushes/${token}`)
      .then(response => response.json())
      // While offline, the relay keeps them.
      .catch(() => []);
    for (const message of messages) {
      handlers.forEach(handler => handler({...message, isOpened: false}));
      if (message.title) {
        presenter.display(message);
      }
    }
  }
  setInterval(collectMessages, POLL_INTERVAL_MS);

  return {
    register: async () => token,
    schedule: async reminder =>
      presenter.display({...reminder, type: 'reminder'}),
    onMessage(handler) {
      handlers.add(handler);
      const unsubscribeFromTaps = presenter.onMessage(handler);
      return () => {
        handlers.delete(handler);
        unsubscribeFromTaps();
      };
    },
  };
}
