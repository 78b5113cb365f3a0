import {MAX_VIDEO_SECONDS} from '@spritzfolk/rules/media';
import {createVideoThumbnail} from 'react-native-compressor';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {storeAsset} from './assetStorage';

const MAX_PHOTO_SIDE_PX = 2048;

// A quality below 1 makes the picker re-encode HEIC, which the server cannot
// decode, as JPEG. A PNG stays a PNG.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  quality: 0.9,
};

// "current" skips a slow transcode on iOS: the video is compressed at upload.
const VIDEO_OPTIONS = {mediaType: 'video', assetRepresentationMode: 'current'};

const JPEG = {kind: 'photo', mimeType: 'image/jpeg', extension: 'jpg'};
const PNG = {kind: 'photo', mimeType: 'image/png', extension: 'png'};
const MP4 = {kind: 'video', mimeType: 'video/mp4', extension: 'mp4'};
const MOV = {kind: 'video', mimeType: 'video/quicktime', extension: 'mov'};

function storePhoto({uri, type}) {
  return storeAsset(uri, type === PNG.mimeType ? PNG : JPEG);
}

async function storeVideo({uri, type, duration}) {
  // A video can be posted without a poster.
  const thumbnail = await createVideoThumbnail(uri).catch(() => undefined);
  return {
    ...(await storeAsset(uri, type === MOV.mimeType ? MOV : MP4)),
    durationS: duration || 0,
    poster: thumbnail && (await storeAsset(thumbnail.path, JPEG)),
  };
}

async function storePickedFiles(pickedFiles, mediaType) {
  const storeFile = mediaType === 'video' ? storeVideo : storePhoto;
  const assets = [];
  try {
    for (const file of pickedFiles) {
      assets.push(await storeFile(file));
    }
  } catch (error) {
    throw new Error(
      `Couldn’t add that ${mediaType}. Check that your phone has free space.`,
      {cause: error},
    );
  }
  return assets;
}

async function pickAssets(launchPicker, options) {
  const {assets = [], errorCode, errorMessage} = await launchPicker(options);
  if (errorCode === 'camera_unavailable') {
    throw new Error('The camera isn’t available on this device.');
  }
  if (errorCode) {
    throw new Error(`Couldn’t open that ${options.mediaType}. Try another.`, {
      cause: errorMessage,
    });
  }
  return storePickedFiles(assets, options.mediaType);
}

/** @type {import('../DeviceContext').Picker} */
export const picker = {
  pickPhotos: maxCount =>
    pickAssets(launchImageLibrary, {
      ...PHOTO_OPTIONS,
      selectionLimit: maxCount,
    }),
  pickVideo: () => pickAssets(launchImageLibrary, VIDEO_OPTIONS),
  takePhoto: () => pickAssets(launchCamera, PHOTO_OPTIONS),
  recordVideo: () =>
    pickAssets(launchCamera, {
      ...VIDEO_OPTIONS,
      durationLimit: MAX_VIDEO_SECONDS,
    }),
};
