import {createRoot} from 'react-dom/client';

import App from '../../App';
import {browserDevice} from './device/browserDevice';

// Paper's animations request the native driver, which a browser lacks. This does
// the job of LogBox.ignoreLogs, which is a no-op in react-native-web.
const logWarning = console.warn;
console.warn = (message, ...args) => {
  if (
    !String(message).startsWith('Animated: `useNativeDriver` is not supported')
  ) {
    logWarning(message, ...args);
  }
};

createRoot(document.getElementById('root')).render(
  <App device={browserDevice} />,
);
