import SignInCodeScreen from './SignInCodeScreen';
import SignInScreen from './SignInScreen';

export default [
  {name: 'SignIn', component: SignInScreen, sessionStatuses: ['signedOut']},
  {
    name: 'SignInCode',
    component: SignInCodeScreen,
    sessionStatuses: ['signedOut'],
  },
];
