import {createAction} from '@reduxjs/toolkit';
import {call, getContext, put, take, takeEvery} from 'redux-saga/effects';

import {registerPushToken} from '../../queries/account';
import {api} from '../../queries/api';
import {appForegrounded, connectionRestored} from '../connection/slice';
import {tryCall} from '../effects';

/** Payload: a `PushMessage`. */
export const pushReceived = createAction('push/received');

function* registerDevice() {
  const {push} = yield getContext('device');
  const token = yield call(push.register);
  if (token) {
    yield call(registerPushToken, token);
  }
}

function* refreshNotifications() {
  yield put(api.util.invalidateTags(['Notifications']));
}

export function* watchPush() {
  yield takeEvery(
    [pushReceived, appForegrounded, connectionRestored],
    refreshNotifications,
  );
  while ((yield tryCall(registerDevice)).error) {
    yield take([appForegrounded, connectionRestored]);
  }
}
