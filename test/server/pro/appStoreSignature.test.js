import assert from 'node:assert/strict';
import {X509Certificate} from 'node:crypto';
import {test} from 'node:test';

import {createReceiptAuthority} from '../../../dev/server/receiptAuthority.js';
import {createTransaction} from '../../../dev/server/storeEvents.js';
import {createAppStore} from '../../../server/features/pro/appStore.js';
import {verifySignedData} from '../../../server/features/pro/appStoreSignature.js';

const authority = await createReceiptAuthority();

function verifyJws(jws, {rootCertificate} = authority) {
  return verifySignedData(jws, new X509Certificate(rootCertificate));
}

function editJwsPart(jws, partIndex, changes) {
  const parts = jws.split('.');
  const fields = {
    ...JSON.parse(Buffer.from(parts[partIndex], 'base64url')),
    ...changes,
  };
  return parts
    .with(partIndex, Buffer.from(JSON.stringify(fields)).toString('base64url'))
    .join('.');
}

test('data signed under the trusted root is decoded', async () => {
  const payload = await verifyJws(await authority.signPayload({price: 1}));
  assert.equal(payload.price, 1);
});

test('an edited payload is refused', async () => {
  const jws = await authority.signPayload({price: 1});
  assert.equal(await verifyJws(editJwsPart(jws, 1, {price: 2})), null);
});

test('data signed outside its certificate’s validity is refused', async () => {
  const jws = await authority.signPayload({signedDate: Date.UTC(2000, 0)});
  assert.equal(await verifyJws(jws), null);
});

const INVALID_CHAINS = {
  'a leaf that is not the receipt signer': {
    leaf: {markerOid: '1.2.840.113635.100.6.1.2'},
  },
  'an intermediate without Apple’s extension': {
    intermediate: {markerOid: null},
  },
  'an intermediate that is not an authority': {
    intermediate: {isAuthority: false},
  },
  'a self-signed leaf': {leaf: {issuer: null}},
  'a self-signed intermediate': {intermediate: {issuer: null}},
};
for (const [name, overrides] of Object.entries(INVALID_CHAINS)) {
  test(`a chain with ${name} is refused`, async () => {
    const signer = await createReceiptAuthority(overrides);
    assert.equal(await verifyJws(await signer.signPayload({}), signer), null);
  });
}

const INVALID_HEADERS = [
  {alg: 'none'},
  {x5c: []},
  {x5c: 'text'},
  {x5c: [{length: 1e9}, 1]},
];
for (const changes of INVALID_HEADERS) {
  test(`a header with ${JSON.stringify(changes)} is refused`, async () => {
    const jws = await authority.signPayload({});
    assert.equal(await verifyJws(editJwsPart(jws, 0, changes)), null);
  });
}

test('a sandbox receipt is refused when sandbox purchases are off', async () => {
  const appStore = createAppStore({
    appId: 'com.spritzfolk.app',
    appStore: {rootCertificate: new X509Certificate(authority.rootCertificate)},
    acceptsSandboxPurchases: false,
  });
  const token = await authority.signTransaction(createTransaction('monthly'));
  assert.equal(await appStore.verifyReceipt(token), null);
});
