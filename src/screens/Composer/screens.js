import ComposerScreen from './ComposerScreen';

export default [
  {
    name: 'Composer',
    component: ComposerScreen,
    options: {animation: 'slide_from_bottom'},
  },
];
