import {chooseFiles, createAsset} from './files';

async function pickPhotos(maxCount) {
  const files = await chooseFiles({accept: 'image/*', multiple: maxCount > 1});
  return files.map(file => createAsset('photo', file));
}

/** Resolves to null when the browser cannot decode the file. */
function loadVideo(uri) {
  return new Promise(resolve => {
    const video = Object.assign(document.createElement('video'), {
      src: uri,
      preload: 'auto',
    });
    video.addEventListener('loadeddata', () => resolve(video));
    video.addEventListener('error', () => resolve(null));
  });
}

async function capturePoster(video) {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({type: 'image/jpeg'});
  return createAsset(
    'photo',
    new File([blob], 'poster.jpg', {type: blob.type}),
  );
}

async function pickVideo() {
  const [file] = await chooseFiles({accept: 'video/*'});
  if (!file) {
    return [];
  }
  const asset = createAsset('video', file);
  const video = await loadVideo(asset.uri);
  const durationS = Number.isFinite(video?.duration) ? video.duration : 0;
  return [{...asset, durationS, poster: video && (await capturePoster(video))}];
}

export const picker = {
  pickPhotos,
  pickVideo,
  takePhoto: () => pickPhotos(1),
  recordVideo: pickVideo,
};
