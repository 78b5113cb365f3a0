import EditProfileScreen from './EditProfileScreen';
import ProfileSetupScreen from './ProfileSetupScreen';

export default [
  {
    name: 'ProfileSetup',
    component: ProfileSetupScreen,
    sessionStatuses: ['needsProfile'],
  },
  {name: 'EditProfile', component: EditProfileScreen},
];
