import {LINK_PATHS} from '@spritzfolk/rules/links';

import FragranceScreen from './FragranceScreen';

export default [
  {name: 'Fragrance', component: FragranceScreen, path: LINK_PATHS.fragrance},
];
