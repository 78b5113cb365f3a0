import {createTestDevice} from './testDevice';

/** The app keeps its HTTP client and storage in modules, so each phone loads its own. */
function loadApp(adapter) {
  let app;
  jest.isolateModules(() => {
    require('axios').defaults.adapter = adapter;
    app = {
      ...require('../../../src/queries/feeds'),
      ...require('../../../src/queries/members'),
      ...require('../../../src/queries/notifications'),
      ...require('../../../src/queries/posts'),
      ...require('../../../src/store/connection/slice'),
      ...require('../../../src/store/createStore'),
      ...require('../../../src/store/drafts/slice'),
      ...require('../../../src/store/entities/selectors'),
      ...require('../../../src/store/session/deleteAccount'),
      ...require('../../../src/store/session/slice'),
      ...require('../../../src/store/session/thunks'),
      ...require('../../../src/store/storage'),
      ...require('../../../src/store/vault/actions'),
      ...require('../../../src/store/vault/selectors'),
      ...require('../../../src/store/vault/slice'),
    };
  });
  return app;
}

/** The app's real store, sagas and HTTP client, without screens. Needs fake timers. */
export class VirtualPhone {
  /** Set it to `config => {status, data}`. Throwing simulates no response. */
  handleRequest = null;
  device = createTestDevice('http://localhost');
  app = loadApp(async config => this.handleRequest(config));

  async start(user) {
    const {store, startSagas} = this.app.createStore(this.device);
    this.store = store;
    this.stop = startSagas();
    await jest.advanceTimersByTimeAsync(0);
    if (user) {
      await this.signIn(user);
    }
  }

  restart() {
    this.stop();
    return this.start();
  }

  async reset() {
    this.stop();
    await this.app.storage.clear();
  }

  signIn(user) {
    return this.dispatch(this.app.sessionStarted({token: user.id, user}));
  }

  /** Resolves once everything that does not wait on a timer has run. */
  dispatch(action) {
    this.store.dispatch(action);
    return jest.advanceTimersByTimeAsync(0);
  }

  listBottles() {
    return this.app.selectBottles(this.store.getState());
  }

  getQueue() {
    return this.store.getState().vault.queue;
  }
}
