import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createReceiptAuthority} from '../../../dev/server/receiptAuthority.js';
import {readSettings} from '../../../server/settings.js';

function readSettingsWith(variables) {
  return readSettings({
    DATABASE_URL: 'postgres://localhost/unused',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Spritzfolk <hello@example.com>',
    MEDIA_DIR: 'media',
    PUBLIC_URL: 'https://example.com',
    ...variables,
  });
}

test('no store or Apple key is trusted by default', () => {
  const {appStore, googlePlay, appleSignIn} = readSettingsWith({});
  assert.deepEqual([appStore, googlePlay, appleSignIn], [null, null, null]);
});

test('sandbox purchases are refused by default', () => {
  assert.equal(readSettingsWith({}).acceptsSandboxPurchases, false);
});

test('partial Apple settings name what is missing', () => {
  assert.throws(() => readSettingsWith({APPLE_KEY_ID: 'KEY1234567'}), {
    message: 'APPLE_KEY_ID also needs APPLE_TEAM_ID and APPLE_PRIVATE_KEY',
  });
});

test('partial Google Play settings name what is missing', () => {
  assert.throws(
    () => readSettingsWith({GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com'}),
    /needs GOOGLE_PLAY_SERVICE_ACCOUNT/,
  );
});

test('an unreadable key is named but not quoted', () => {
  const variables = {
    GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
    GOOGLE_PLAY_SERVICE_ACCOUNT: 'secret',
  };
  assert.throws(() => readSettingsWith(variables), {
    message:
      'GOOGLE_PLAY_SERVICE_ACCOUNT must be the JSON of a service account key',
  });
});

test('a PEM value may be written on one line', async () => {
  const {rootCertificate} = await createReceiptAuthority();
  const {appStore} = readSettingsWith({
    APP_STORE_ROOT_CERTIFICATE: rootCertificate.replaceAll('\n', '\\n'),
  });
  assert.equal(appStore.rootCertificate.subject, 'CN=Local root');
});

test('the contact address defaults to the sender’s', () => {
  assert.equal(readSettingsWith({}).contactEmail, 'hello@example.com');
});
