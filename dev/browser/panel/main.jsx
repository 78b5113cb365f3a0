import {createRoot} from 'react-dom/client';

import DeviceSwitches from './DeviceSwitches';
import Mailbox from './Mailbox';
import SampleMembers from './SampleMembers';

createRoot(document.getElementById('panel')).render(
  <>
    <Mailbox />
    <SampleMembers />
    <DeviceSwitches />
  </>,
);
