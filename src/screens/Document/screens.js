import DocumentScreen from './DocumentScreen';

export default [
  {
    name: 'Document',
    component: DocumentScreen,
    sessionStatuses: ['signedOut', 'needsProfile', 'signedIn'],
  },
];
