import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useDevice} from './DeviceContext';

/** Rechecks on each return to the app, which may be from the system settings. */
export function usePermission(name) {
  const {permissions} = useDevice();
  const [status, setStatus] = useState('undetermined');

  useEffect(() => {
    const checkPermission = () => permissions.check(name).then(setStatus);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [name, permissions]);

  /** Resolves to whether the permission is granted. */
  async function requestPermission() {
    const newStatus = await permissions.request(name);
    setStatus(newStatus);
    return newStatus === 'granted';
  }

  return {isDenied: status === 'denied', requestPermission};
}
