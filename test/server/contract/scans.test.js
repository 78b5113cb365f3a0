import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';

import {FREE_SCAN_LIMIT, SCAN_LIMIT_MESSAGE} from '@spritzfolk/rules/scans';

import {describeContract} from '../../support/contract.js';
import {
  AVENTUS_ID,
  AVENTUS_LINES,
  confirmFirstCandidate,
  drawLabel,
} from '../../support/labels.js';

const photo = await drawLabel(AVENTUS_LINES);

describeContract('scans', server => {
  test('a scan gives candidates and the size, and is not yet counted', async () => {
    const member = await server.createMember();
    const {id, candidates, ...details} = await member.upload('/scans', photo);
    assert.equal(typeof id, 'string');
    assert.equal(candidates[0].id, AVENTUS_ID);
    assert.deepEqual(details, {isNameRead: true, sizeMl: 50});
    assert.equal((await member.get('/me')).scansUsed, 0);
  });

  test('repeated confirmations of one scan count once', async () => {
    const member = await server.createMember();
    const scan = await member.upload('/scans', photo);
    await Promise.all([
      confirmFirstCandidate(member, scan),
      confirmFirstCandidate(member, scan),
    ]);
    const account = await confirmFirstCandidate(member, scan);
    assert.deepEqual(account, {...(await member.get('/me')), scansUsed: 1});
  });

  test('a Pro member’s scan is not counted', async () => {
    const member = await server.createMember({isPro: true});
    const scan = await member.upload('/scans', photo);
    assert.equal((await confirmFirstCandidate(member, scan)).scansUsed, 0);
  });

  test('the scan after the last free one is refused', async () => {
    const member = await server.createMember();
    for (let count = 0; count < FREE_SCAN_LIMIT; count++) {
      await confirmFirstCandidate(member, await member.upload('/scans', photo));
    }
    await assert.rejects(member.upload('/scans', photo), {
      status: 403,
      code: 'pro_required',
      message: SCAN_LIMIT_MESSAGE,
    });
  });

  test('confirming an unknown scan gives 404', async () => {
    const member = await server.createMember();
    await assert.rejects(
      member.post(`/scans/${randomUUID()}/confirm`, {fragranceId: AVENTUS_ID}),
      {status: 404},
    );
  });
});
