import {createRoot} from 'react-dom/client';

import DeviceSwitches from './DeviceSwitches';
import Mailbox from './Mailbox';
import SampleMembers from './SampleMembers';
import Store from './Store';

createRoot(document.getElementById('panel')).render(
  <>
    <Mailbox />
    <SampleMembers />
    <DeviceSwitches />
    <Store />
  </>,
);
