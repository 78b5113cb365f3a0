import {MAX_UPLOAD_RETRIES} from '@spritzfolk/rules/media';
import {buffers, channel} from 'redux-saga';
import {call, delay, getContext, put, takeEvery} from 'redux-saga/effects';

import {isRetryable} from '../../queries/client';
import {uploadMedia} from '../../queries/uploads';
import {assetUploaded, submissionProgressed} from './slice';

const FIRST_RETRY_DELAY_MS = 500;

function* uploadWithRetries(filePart, onProgress) {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return yield call(uploadMedia, filePart, onProgress);
    } catch (error) {
      if (retryCount === MAX_UPLOAD_RETRIES || !isRetryable(error)) {
        throw error;
      }
      yield delay(FIRST_RETRY_DELAY_MS * 2 ** retryCount);
    }
  }
}

function* reportProgress(draftKey, progress) {
  yield put(submissionProgressed({draftKey, progress}));
}

/** Uploads the draft's files that an earlier attempt did not finish. */
export function* uploadDraftAssets(draftKey, draft) {
  const {files} = yield getContext('device');
  const assets = draft.attachments
    .flatMap(({asset}) => (asset.poster ? [asset, asset.poster] : asset))
    .filter(asset => !draft.mediaIdsByUri[asset.uri]);

  const progressChannel = channel(buffers.sliding(1));
  yield takeEvery(progressChannel, reportProgress, draftKey);
  try {
    for (const [index, asset] of assets.entries()) {
      const filePart = yield call(files.createUploadPart, asset);
      const media = yield call(uploadWithRetries, filePart, fraction =>
        progressChannel.put((index + fraction) / assets.length),
      );
      yield put(assetUploaded({draftKey, uri: asset.uri, mediaId: media.id}));
    }
  } finally {
    progressChannel.close();
  }
}
