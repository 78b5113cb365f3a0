import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const CAMERA = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

// The system photo pickers run outside the app and need no permission.
const photosPermission = {
  check: async () => 'granted',
  request: async () => 'granted',
};

function createCameraPermission() {
  // Android's check() returns DENIED both before a request and after a refusal.
  let wasRequested = false;

  function getStatus(result) {
    if (result === RESULTS.GRANTED) {
      return 'granted';
    }
    return result === RESULTS.DENIED && !wasRequested
      ? 'undetermined'
      : 'denied';
  }

  return {
    check: async () => getStatus(await check(CAMERA)),
    async request() {
      const result = await request(CAMERA);
      wasRequested = true;
      return getStatus(result);
    },
  };
}

/** @returns {import('../DeviceContext').Permissions} */
export function createPermissions() {
  const permissionsByName = {
    camera: createCameraPermission(),
    photos: photosPermission,
  };
  return {
    check: name => permissionsByName[name].check(),
    request: name => permissionsByName[name].request(),
    openSettings: () => openSettings('application'),
  };
}
