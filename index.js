import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {nativeAdapters} from './src/device/native';
import {createReminderPush} from './src/device/native/reminderPush';

/** @type {import('./src/device/DeviceContext').Device} */
const device = {
  ...nativeAdapters,
  // babel.config.js validates and inlines it.
  serverUrl: process.env.SPRITZFOLK_SERVER_URL,
  billing: null,
  push: createReminderPush(),
};

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
