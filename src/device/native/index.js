// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import FastImage from '@d11/react-native-fast-image';
import {RefreshControl} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import PagerView from 'react-native-pager-view';

import {appleSignIn} from './appleSignIn';
import {files} from './files';
import {subscribeToNetwork} from './network';
import {createPermissions} from './permissions';
import {picker} from './picker';
import {shareLink} from './share';

/** A `Device` without `serverUrl`, `billing` and `push`, which each entry point adds. */
export const nativeAdapters = {
  Pager: PagerView,
  CachedImage: FastImage,
  RefreshControl,
  picker,
  permissions: createPermissions(),
  files,
  shareLink,
  playHaptic: () => HapticFeedback.trigger('impactLight'),
  subscribeToNetwork,
  appleSignIn,
};
