import BlockedMembersScreen from './BlockedMembersScreen';
import SettingsScreen from './SettingsScreen';

export default [
  {name: 'Settings', component: SettingsScreen, path: 'settings'},
  {name: 'BlockedMembers', component: BlockedMembersScreen},
];
