import {Video} from 'react-native-compressor';
import {FileSystem} from 'react-native-file-access';

import {deleteAssetsExcept, getAssetPath} from './assetStorage';
import {shareTextFile} from './share';
import {pickSpreadsheet} from './spreadsheetPicker';

const MAX_VIDEO_SIDE_PX = 1280;

// An original is never uploaded: it can still hold footage that was trimmed off.
function compressVideo(uri) {
  return Video.compress(uri, {maxSize: MAX_VIDEO_SIDE_PX}).catch(() => {
    throw new Error('This phone can’t prepare that video. Try another one.');
  });
}

async function prepareMediaUri(asset) {
  const path = getAssetPath(asset);
  // Uploading a missing file would fail as a network error.
  if (!(await FileSystem.exists(path))) {
    throw new Error(`A ${asset.kind} is no longer available. Add it again.`);
  }
  const uri = `file://${path}`;
  return asset.kind === 'video' ? compressVideo(uri) : uri;
}

async function createUploadPart(asset) {
  return {
    uri: asset.kind === 'document' ? asset.uri : await prepareMediaUri(asset),
    name: asset.name,
    type: asset.mimeType,
  };
}

/** @type {import('../DeviceContext').Files} */
export const files = {
  createUploadPart,
  deleteAssetsExcept,
  pickSpreadsheet,
  shareTextFile,
};
