import {after, before, describe} from 'node:test';

import {startFakeApi} from '../fakeApi/start.js';
import {startTestServer} from './server.js';

const IMPLEMENTATIONS = {
  'real server': startTestServer,
  'fake API': startFakeApi,
};

/** Runs `defineTests(server)` once against the real server and once against the fake. */
export function describeContract(name, defineTests, serverOptions) {
  for (const [implementationName, startImplementation] of Object.entries(
    IMPLEMENTATIONS,
  )) {
    describe(`${name} contract: ${implementationName}`, () => {
      const server = {};
      before(async () =>
        Object.assign(server, await startImplementation(serverOptions)),
      );
      after(() => server.close());
      defineTests(server);
    });
  }
}
