import {createVideoThumbnail, Video} from 'react-native-compressor';
import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {runSaga} from 'redux-saga';

import {files} from '../../../src/device/native/files';
import {picker} from '../../../src/device/native/picker';
import {deleteUnusedAssets} from '../../../src/store/drafts/cleanupSaga';
import {getMemberKey, storage, writeJson} from '../../../src/store/storage';

jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: jest.fn(),
  Video: {compress: jest.fn()},
}));
jest.mock('react-native-file-access', () => require('./nodeFileAccess'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

async function writeCacheFile(name, text) {
  const path = `${Dirs.CacheDir}/${name}`;
  await FileSystem.writeFile(path, text);
  return `file://${path}`;
}

async function pickPhoto(type = 'image/heic') {
  const uri = await writeCacheFile('photo', 'photo bytes');
  launchImageLibrary.mockResolvedValue({assets: [{uri, type}]});
  const [asset] = await picker.pickPhotos(3);
  return asset;
}

async function pickVideo() {
  const uri = await writeCacheFile('video', 'video bytes');
  launchImageLibrary.mockResolvedValue({
    assets: [{uri, type: 'video/quicktime', duration: 12.5}],
  });
  const [asset] = await picker.pickVideo();
  return asset;
}

async function readUploadPart(asset) {
  const {uri} = await files.createUploadPart(asset);
  return FileSystem.readFile(uri);
}

beforeEach(() => {
  createVideoThumbnail.mockImplementation(async () => ({
    path: await writeCacheFile('thumbnail', 'poster bytes'),
  }));
  Video.compress.mockImplementation(async uri =>
    writeCacheFile('output', `compressed ${await FileSystem.readFile(uri)}`),
  );
});

describe('picker', () => {
  test('requests bounded, re-encoded photos up to maxCount', async () => {
    await pickPhoto();
    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.9,
      selectionLimit: 3,
    });
  });

  test.each([
    ['image/heic', 'image/jpeg'],
    ['image/jpg', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('labels a photo reported as %s with %s', async (type, mimeType) => {
    expect(await pickPhoto(type)).toMatchObject({kind: 'photo', mimeType});
  });

  test('reports the duration of a video', async () => {
    expect(await pickVideo()).toMatchObject({kind: 'video', durationS: 12.5});
  });

  test('adds a poster to a video', async () => {
    const {poster} = await pickVideo();
    expect(await readUploadPart(poster)).toBe('poster bytes');
  });

  test('returns a video whose thumbnail fails', async () => {
    createVideoThumbnail.mockRejectedValue(new Error('No frame'));
    expect(await pickVideo()).toMatchObject({kind: 'video', poster: undefined});
  });

  test('limits a recording to 60 seconds', async () => {
    launchCamera.mockResolvedValue({didCancel: true});
    await picker.recordVideo();
    expect(launchCamera.mock.lastCall[0].durationLimit).toBe(60);
  });

  test('returns no assets when the member cancels', async () => {
    launchCamera.mockResolvedValue({didCancel: true});
    expect(await picker.takePhoto()).toEqual([]);
  });

  test.each([
    ['camera_unavailable', 'The camera isn’t available on this device.'],
    ['others', 'Couldn’t open that photo. Try another.'],
  ])('turns the error code %s into a message', async (errorCode, message) => {
    launchCamera.mockResolvedValue({errorCode});
    await expect(picker.takePhoto()).rejects.toThrow(message);
  });
});

describe('createUploadPart', () => {
  test('finds a photo after the system empties the cache', async () => {
    const asset = await pickPhoto();
    await FileSystem.unlink(Dirs.CacheDir);
    expect(await readUploadPart(asset)).toBe('photo bytes');
  });

  test('compresses a video', async () => {
    expect(await readUploadPart(await pickVideo())).toBe(
      'compressed video bytes',
    );
  });

  test('rejects a video that cannot be compressed', async () => {
    Video.compress.mockRejectedValue(new Error('Unsupported codec'));
    await expect(readUploadPart(await pickVideo())).rejects.toThrow(
      'can’t prepare that video',
    );
  });
});

test('a preview URI does not depend on the iOS container’s path', async () => {
  const {uri, name} = await pickPhoto();
  const directory = Platform.select({
    ios: '~/Documents',
    android: `file://${Dirs.DocumentDir}`,
  });
  expect(uri).toBe(`${directory}/picked-media/${name}`);
});

describe('deleteUnusedAssets', () => {
  beforeEach(() => storage.clear());

  function runCleanup() {
    return runSaga(
      {context: {device: {files}}},
      deleteUnusedAssets,
    ).toPromise();
  }

  test('deletes a file that is in no draft', async () => {
    const asset = await pickPhoto();
    await runCleanup();
    await expect(files.createUploadPart(asset)).rejects.toThrow(
      'A photo is no longer available. Add it again.',
    );
  });

  test('keeps the video and poster of a saved draft', async () => {
    const asset = await pickVideo();
    await writeJson(getMemberKey('1', 'drafts'), {
      post: {attachments: [{asset}]},
    });
    await runCleanup();
    expect(await readUploadPart(asset)).toBe('compressed video bytes');
    expect(await readUploadPart(asset.poster)).toBe('poster bytes');
  });
});
