import BlockedMembersScreen from './BlockedMembersScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import SettingsScreen from './SettingsScreen';

export default [
  {name: 'Settings', component: SettingsScreen, path: 'settings'},
  {name: 'BlockedMembers', component: BlockedMembersScreen},
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    sessionStatuses: ['needsProfile', 'signedIn'],
  },
];
