import CameraScanScreen from './CameraScanScreen';

export default [{name: 'CameraScan', component: CameraScanScreen}];
