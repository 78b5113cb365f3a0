import {LINK_PATHS} from '@spritzfolk/rules/links';

import BottleEditorScreen from './BottleEditorScreen';
import BottleScreen from './BottleScreen';
import PrivateFragranceScreen from './PrivateFragranceScreen';
import RejectedChangesScreen from './RejectedChangesScreen';
import WearEditorScreen from './WearEditorScreen';

export default [
  {name: 'Bottle', component: BottleScreen, path: LINK_PATHS.bottle},
  {name: 'BottleEditor', component: BottleEditorScreen},
  {name: 'PrivateFragrance', component: PrivateFragranceScreen},
  {name: 'RejectedChanges', component: RejectedChangesScreen},
  {name: 'WearEditor', component: WearEditorScreen},
];
