import {LINK_PATHS} from '@spritzfolk/rules/links';

import SearchScreen from './SearchScreen';
import TagScreen from './TagScreen';

export default [
  {name: 'Search', component: SearchScreen, options: {animation: 'fade'}},
  {name: 'Tag', component: TagScreen, path: LINK_PATHS.tag},
];
