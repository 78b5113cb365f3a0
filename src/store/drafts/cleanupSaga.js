import {call, getContext} from 'redux-saga/effects';

import {listKeys, readJson} from '../storage';

/** Covers every member, because an expired session keeps its drafts. */
async function listSavedAssets() {
  const keys = (await listKeys('')).filter(key => key.endsWith('/drafts'));
  const draftsByMember = await Promise.all(keys.map(readJson));
  return draftsByMember
    .flatMap(drafts => Object.values(drafts))
    .flatMap(draft => draft.attachments)
    .flatMap(({asset}) => [asset, asset.poster])
    .filter(Boolean);
}

/**
 * Deletes picked files that no saved draft refers to. Run it only between
 * sessions, when no screen holds a file.
 */
export function* deleteUnusedAssets() {
  const {files} = yield getContext('device');
  yield call(files.deleteAssetsExcept, yield call(listSavedAssets));
}
