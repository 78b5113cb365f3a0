import {Children, useImperativeHandle, useState} from 'react';
import {Image, RefreshControl} from 'react-native';

function Pager({ref, initialPage = 0, children}) {
  const [pageIndex, setPage] = useState(initialPage);
  useImperativeHandle(ref, () => ({setPage}));
  return Children.toArray(children)[pageIndex];
}

/** @returns {import('../../../src/device/DeviceContext').Device} */
export function createTestDevice(serverUrl) {
  return {
    serverUrl,
    Pager,
    CachedImage: Image,
    RefreshControl,
    picker: {
      pickPhotos: jest.fn(async () => []),
      pickVideo: jest.fn(async () => []),
      takePhoto: jest.fn(async () => []),
      recordVideo: jest.fn(async () => []),
    },
    permissions: {
      check: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    files: {
      createUploadPart: jest.fn(async ({name}) => new Blob([name])),
      pickSpreadsheet: jest.fn(async () => null),
      deleteAssetsExcept: jest.fn(async () => {}),
      shareTextFile: jest.fn(async () => {}),
    },
    shareLink: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    subscribeToNetwork: jest.fn(() => () => {}),
    appleSignIn: null,
    billing: null,
    push: {
      register: jest.fn(async () => null),
      onMessage: jest.fn(() => () => {}),
      schedule: jest.fn(async () => {}),
    },
  };
}
