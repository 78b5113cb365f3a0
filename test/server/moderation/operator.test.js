import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {promisify} from 'node:util';

import {startTestServer} from '../../support/server.js';

const OPERATOR_ENTRY = path.join(
  import.meta.dirname,
  '../../../server/operator.js',
);

let server;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());

function runOperatorCommand(...args) {
  return promisify(execFile)(process.execPath, [OPERATOR_ENTRY, ...args], {
    env: {...process.env, DATABASE_URL: server.app.settings.databaseUrl},
  });
}

test('grant-moderator makes a moderator by e-mail address, and logs it', async () => {
  const member = await server.createMember();
  await runOperatorCommand('grant-moderator', member.email.toUpperCase());
  const {items} = await member.get(`/moderation/members/${member.id}/log`);
  assert.deepEqual(
    items.map(entry => entry.action),
    ['grant_moderator'],
  );
});

test('revoke-moderator takes a handle and applies to open sessions', async () => {
  const member = await server.createMember({isModerator: true});
  await runOperatorCommand('revoke-moderator', `@${member.handle}`);
  await assert.rejects(member.get('/moderation/log'), {status: 403});
});

test('delete-account deletes the account of an e-mail address', async () => {
  const [member, reader] = await server.createMembers(2);
  await runOperatorCommand('delete-account', member.email);
  await assert.rejects(reader.get(`/users/${member.id}`), {status: 404});
});

test('delete-account refuses a handle', async () => {
  const member = await server.createMember();
  await assert.rejects(runOperatorCommand('delete-account', member.handle), {
    code: 1,
    stderr: `No account has the e-mail address ${member.handle}.\n`,
  });
});

test('an unknown command prints the usage', () =>
  assert.rejects(runOperatorCommand('promote', 'someone'), {
    code: 1,
    stderr: /^Usage:/,
  }));
