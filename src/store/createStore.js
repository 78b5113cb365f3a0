import {combineReducers, configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import {api} from '../queries/api';
import {setServerUrl} from '../queries/client';
import connection from './connection/slice';
import drafts from './drafts/slice';
import entities from './entities/slice';
import feedCache from './feedCache/slice';
import {runRootSaga} from './rootSaga';
import session, {sessionEnded} from './session/slice';
import toast from './toast/slice';
import toggles from './toggles/slice';
import vault from './vault/slice';

const combinedReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  connection,
  drafts,
  entities,
  feedCache,
  session,
  toast,
  toggles,
  vault,
});

// Nothing of one member's state may reach the next.
function rootReducer(state, action) {
  return combinedReducer(
    sessionEnded.match(action) ? {connection: state.connection} : state,
    action,
  );
}

export function createStore(device) {
  setServerUrl(device.serverUrl);
  const sagaMiddleware = createSagaMiddleware({context: {device}});
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // These development checks walk the whole state, a large Vault included.
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, sagaMiddleware),
  });

  /** Returns a function that stops the sagas and the query cache's timers. */
  function startSagas() {
    const task = sagaMiddleware.run(runRootSaga);
    return () => {
      task.cancel();
      store.dispatch(api.util.resetApiState());
    };
  }

  return {store, startSagas};
}
