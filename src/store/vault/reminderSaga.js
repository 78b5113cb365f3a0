import {isLowJuice} from '@spritzfolk/rules/bottles';
import {formatFragranceName} from '@spritzfolk/rules/fragrances';
import {APP_LINK_PREFIX, buildAppLink} from '@spritzfolk/rules/links';
import {fork, getContext, select, take} from 'redux-saga/effects';

import {tryCall} from '../effects';
import {selectBottleRecords, selectOwnedBottles} from './selectors';
import {writesQueued} from './slice';

function buildReminder([bottle, ...otherBottles]) {
  const name = formatFragranceName(bottle.fragrance);
  // An import can make many bottles low at once.
  if (otherBottles.length > 0) {
    return {
      id: 'low-juice',
      title: 'Favourites are running low',
      body: `${name} and ${otherBottles.length} more are nearly empty.`,
      url: `${APP_LINK_PREFIX}vault`,
    };
  }
  return {
    id: `low-juice-${bottle.id}`,
    title: `${name} is running low`,
    body: `Your favourite is down to ${bottle.fillPct}%.`,
    url: buildAppLink('bottle', bottle.id),
  };
}

/** Only an edit on this phone reminds: a pulled one has reminded on its own phone. */
export function* watchLowJuice() {
  const {push} = yield getContext('device');
  while (true) {
    const previousRecords = yield select(selectBottleRecords);
    if (writesQueued.match(yield take())) {
      const newlyLowBottles = (yield select(selectOwnedBottles)).filter(
        bottle => bottle.isLow && !isLowJuice(previousRecords[bottle.id]),
      );
      if (newlyLowBottles.length > 0) {
        // If notifications are not allowed, the badge still shows.
        yield fork(tryCall, push.schedule, buildReminder(newlyLowBottles));
      }
    }
  }
}
