import {LINK_PATHS} from '@spritzfolk/rules/links';

import ConnectionsScreen from './ConnectionsScreen';
import MemberScreen from './MemberScreen';

export default [
  {name: 'Member', component: MemberScreen, path: LINK_PATHS.member},
  {name: 'Connections', component: ConnectionsScreen},
];
