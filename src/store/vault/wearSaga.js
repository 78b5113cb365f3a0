import {isOwned} from '@spritzfolk/rules/bottles';
import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {formatLocalDate} from '@spritzfolk/rules/wears';
import {call, getContext, put, select, takeEvery} from 'redux-saga/effects';
import {v4 as generateUuid} from 'uuid';

import {pluralize} from '../../format';
import {postPublished} from '../drafts/slice';
import {toastShown} from '../toast/slice';
import {deleteWears, saveWears, wearsRequested} from './actions';
import {selectBottlesOfFragrance} from './selectors';

function* logWears({payload: {bottleIds, date}}) {
  const {playHaptic} = yield getContext('device');
  const wears = bottleIds.map(bottleId => ({
    id: generateUuid(),
    bottleId,
    date,
    note: '',
  }));
  yield put(saveWears(wears));
  yield put(
    toastShown({
      message: `${pluralize(wears.length, 'Wear')} logged`,
      button: {label: 'Undo', action: deleteWears(wears)},
    }),
  );
  yield call(playHaptic);
}

/** Of several bottles the most worn, or none if the fragrance is logged for `date`. */
function selectBottleToLog(state, fragranceId, date) {
  const bottles = selectBottlesOfFragrance(state, fragranceId);
  if (bottles.some(({wears}) => wears.some(wear => wear.date === date))) {
    return undefined;
  }
  return bottles
    .filter(bottle => isOwned(bottle) && !bottle.isReadOnly)
    .sort((a, b) => b.wears.length - a.wears.length)[0];
}

function* offerWearsForSotd({payload: {post}}) {
  if (!post.isSotd) {
    return;
  }
  const date = formatLocalDate();
  const bottles = yield select(state =>
    post.fragranceIds.flatMap(id => selectBottleToLog(state, id, date) ?? []),
  );
  if (bottles.length > 0) {
    const names = bottles.map(({fragrance}) => formatFragranceName(fragrance));
    yield put(
      toastShown({
        message: `Posted. Log ${names.join(' and ')} in your Vault?`,
        button: {
          label: pluralize(bottles.length, 'Log wear'),
          action: wearsRequested({bottleIds: bottles.map(({id}) => id), date}),
        },
      }),
    );
  }
}

export function* watchWears() {
  yield takeEvery(wearsRequested, logWears);
  yield takeEvery(postPublished, offerWearsForSotd);
}
