import ModerateMemberScreen from './members/ModerateMemberScreen';
import ModerationScreen from './ModerationScreen';

export default [
  {name: 'Moderation', component: ModerationScreen, path: 'moderation'},
  {name: 'ModerateMember', component: ModerateMemberScreen},
];
