import {Image} from 'react-native';

import {createLocalBilling} from '../../device/localBilling';
import {createLocalPush} from '../../device/localPush';
import {readSwitch, subscribeToSwitches} from '../switches';
import {createBannerPresenter, showBanner} from './banners';
import {files} from './files';
import Pager from './Pager';
import {picker} from './picker';
import RefreshControl from './RefreshControl';

const serverUrl = window.location.origin;

async function readPermission(name) {
  return readSwitch(`${name}Denied`) ? 'denied' : 'granted';
}

async function openSettings() {
  showBanner({
    title: 'System settings',
    body: 'Change permissions in the dev panel.',
  });
}

function subscribeToNetwork(listener) {
  const controller = new AbortController();
  const {signal} = controller;
  const reportState = () =>
    listener(navigator.onLine && !readSwitch('offline'));
  window.addEventListener('online', reportState, {signal});
  window.addEventListener('offline', reportState, {signal});
  subscribeToSwitches(reportState, signal);
  return () => controller.abort();
}

/** @type {import('../../../src/device/DeviceContext').Device} */
export const browserDevice = {
  serverUrl,
  Pager,
  CachedImage: Image,
  RefreshControl,
  picker,
  permissions: {check: readPermission, request: readPermission, openSettings},
  files,
  shareLink: async ({url}) => showBanner({title: 'Share', body: url}),
  playHaptic: () => {},
  subscribeToNetwork,
  appleSignIn: null,
  billing: createLocalBilling({serverUrl}),
  push: createLocalPush({serverUrl, presenter: createBannerPresenter()}),
};
