import PaywallScreen from './PaywallScreen';

export default [
  {
    name: 'Paywall',
    component: PaywallScreen,
    path: 'pro',
    options: {animation: 'slide_from_bottom'},
  },
];
