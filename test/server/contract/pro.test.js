import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {createTransaction} from '../../../dev/server/storeEvents.js';
import {authority, createReceipt} from '../../support/appStore.js';
import {describeContract} from '../../support/contract.js';
import {startFakeApple} from '../../support/fakeApple.js';

const apple = await startFakeApple();
after(() => apple.close());

const variables = {
  ...apple.variables,
  ...authority.serverVariables,
};

describeContract(
  'pro',
  server => {
    test('a receipt answers with the account', async () => {
      const member = await server.createMember();
      const transaction = createTransaction('yearly', 7);
      const account = await member.post(
        '/me/receipts',
        await createReceipt(transaction),
      );
      assert.deepEqual(account, {
        ...(await member.get('/me')),
        pro: {
          active: true,
          plan: 'yearly',
          expiresAt: new Date(transaction.expiresDate).toISOString(),
          inTrial: true,
        },
      });
    });

    test('the subscription names its store', async () => {
      const member = await server.createMember();
      await member.post('/me/receipts', await createReceipt());
      assert.deepEqual(await member.get('/me/subscription'), {
        store: 'appStore',
        willRenew: null,
        isInGracePeriod: false,
      });
    });

    test('another member’s receipt answers 409', async () => {
      const owner = await server.createMember();
      const other = await server.createMember();
      const receipt = await createReceipt();
      await owner.post('/me/receipts', receipt);
      await assert.rejects(other.post('/me/receipts', receipt), {
        status: 409,
        message: /belongs to another Spritzfolk account/,
      });
    });

    test('Apple sign-in prefills the name of a new account', async () => {
      const credential = await apple.createCredential({
        email: 'apple@example.com',
        email_verified: true,
      });
      const {user} = await server.guest.post('/auth/apple', {
        ...credential,
        fullName: 'Amber Collector',
      });
      assert.deepEqual(
        [user.handle, user.displayName],
        [null, 'Amber Collector'],
      );
    });

    test('a request after deletion answers 401', async () => {
      const member = await server.createMember();
      await member.delete('/me');
      await assert.rejects(member.get('/me'), {status: 401});
    });
  },
  {variables},
);
