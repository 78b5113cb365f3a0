// Debug builds load this entry from Metro. Release builds embed /index.js.
import {AppRegistry} from 'react-native';

import App from '../../App';
import {name as appName} from '../../app.json';
import {nativeAdapters} from '../../src/device/native';
import {createNotificationPresenter} from '../../src/device/native/notifications';
import {createLocalBilling} from '../device/localBilling';
import {createLocalPush} from '../device/localPush';

// The default is the server of `npm run dev`.
const serverUrl = process.env.SPRITZFOLK_SERVER_URL ?? 'http://127.0.0.1:4000';

/** @type {import('../../src/device/DeviceContext').Device} */
const device = {
  ...nativeAdapters,
  serverUrl,
  billing: createLocalBilling({serverUrl}),
  push: createLocalPush({serverUrl, presenter: createNotificationPresenter()}),
};

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
