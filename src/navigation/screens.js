import {APP_LINK_PREFIX} from '@spritzfolk/rules/links';

import cameraScanScreens from '../screens/CameraScan/screens';
import composerScreens from '../screens/Composer/screens';
import documentScreens from '../screens/Document/screens';
import dupeScreens from '../screens/Dupes/screens';
import editProfileScreens from '../screens/EditProfile/screens';
import exploreScreens from '../screens/Explore/screens';
import fragranceScreens from '../screens/Fragrance/screens';
import moderationScreens from '../screens/Moderation/screens';
import paywallScreens from '../screens/Paywall/screens';
import postScreens from '../screens/Post/screens';
import profileScreens from '../screens/Profile/screens';
import scentDnaScreens from '../screens/ScentDna/screens';
import settingsScreens from '../screens/Settings/screens';
import signInScreens from '../screens/SignIn/screens';
import vaultScreens from '../screens/Vault/screens';
import vaultImportScreens from '../screens/VaultImport/screens';
import TabNavigator from './TabNavigator';

const TAB_PATHS = {
  Home: '',
  Explore: 'explore',
  Scan: 'vault',
  Notifications: 'notifications',
  Profile: 'profile',
};

/**
 * A screen is `{name, component, options?, path?, sessionStatuses?}`. It exists
 * only in its `sessionStatuses`, by default "signedIn". The first one opens.
 */
const STACK_SCREENS = [
  {name: 'Tabs', component: TabNavigator, path: {screens: TAB_PATHS}},
  ...signInScreens,
  ...editProfileScreens,
  ...cameraScanScreens,
  ...composerScreens,
  ...documentScreens,
  ...dupeScreens,
  ...exploreScreens,
  ...fragranceScreens,
  ...moderationScreens,
  ...paywallScreens,
  ...postScreens,
  ...profileScreens,
  ...scentDnaScreens,
  ...settingsScreens,
  ...vaultScreens,
  ...vaultImportScreens,
];

export function listScreens(sessionStatus) {
  return STACK_SCREENS.filter(({sessionStatuses = ['signedIn']}) =>
    sessionStatuses.includes(sessionStatus),
  );
}

export const linking = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: Object.fromEntries(
      STACK_SCREENS.filter(screen => screen.path).map(({name, path}) => [
        name,
        path,
      ]),
    ),
  },
};
