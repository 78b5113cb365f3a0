import {createRoot} from 'react-dom/client';

import App from '../../App';
import {browserDevice} from './device/browserDevice';

createRoot(document.getElementById('root')).render(
  <App device={browserDevice} />,
);
