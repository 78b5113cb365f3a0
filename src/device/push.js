import {useEffect} from 'react';

import {useDevice} from './DeviceContext';

/**
 * An adapter displays notifications itself and reports them to the app.
 *
 * @typedef {object} Push
 * @property {() => Promise<string | null>} register The device's token, or null without remote push.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage
 *   A tap that came before any handler, such as at launch, goes to the next one.
 * @property {(reminder: {id: string, title: string, body: string, url: string}) => Promise<void>} schedule
 *   Shows a local reminder, asking for permission if needed.
 *
 * @typedef {object} PushMessage
 * @property {'reply' | 'follow' | 'like' | 'reminder' | 'entitlement'} type
 * @property {string} [title] Absent from a silent message.
 * @property {string} [body]
 * @property {string} [url] The app link of its subject.
 * @property {boolean} isOpened False on arrival, true when the member taps it.
 */

export function usePushMessages(handleMessage) {
  const {push} = useDevice();
  useEffect(() => push.onMessage(handleMessage), [push, handleMessage]);
}
