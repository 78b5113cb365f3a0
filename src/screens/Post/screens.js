import {LINK_PATHS} from '@spritzfolk/rules/links';

import PostScreen from './PostScreen';

export default [{name: 'Post', component: PostScreen, path: LINK_PATHS.post}];
