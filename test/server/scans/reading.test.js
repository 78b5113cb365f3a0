import assert from 'node:assert/strict';
import {subscribe} from 'node:diagnostics_channel';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {after, test} from 'node:test';
import {setImmediate} from 'node:timers/promises';

import {
  createLabelReader,
  MAX_QUEUED_PHOTOS,
} from '../../../server/features/scans/labelReader.js';
import {AVENTUS_ID, AVENTUS_LINES, drawLabel} from '../../support/labels.js';
import {createCanvas} from '../../support/media.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
const member = await server.createMember();
const catalog = await server.app.catalogCache.getCatalog();
const photo = await drawLabel(AVENTUS_LINES);
const labelReader = createLabelReader();

let latestChildProcess;
subscribe('child_process', message => {
  latestChildProcess = message.process;
});

after(() => Promise.all([labelReader.close(), server.close()]));

const LABEL_STYLES = {
  tilted: {degrees: 30},
  vertical: {degrees: 270},
  'upside down': {degrees: 180},
  'dark grey on black': {ink: '#262626', paper: '#141414'},
};

for (const [description, style] of Object.entries(LABEL_STYLES)) {
  test(`reads a label that is ${description}`, async () => {
    const scan = await member.upload(
      '/scans',
      await drawLabel(AVENTUS_LINES, style),
    );
    assert.equal(scan.candidates[0].id, AVENTUS_ID);
    assert.equal(scan.isNameRead, true);
  });
}

test('reads widely spaced capitals', async () => {
  const label = await drawLabel([
    '<span letter_spacing="24000">KHAMRAH</span>',
  ]);
  const scan = await member.upload('/scans', label);
  assert.equal(scan.candidates[0].id, 'lattafa-khamrah-edp');
});

test('reads a name that is scattered over several rows', async () => {
  const label = await drawLabel(['diptyque', '<big>PHI\nLOSY\nKOS</big>']);
  const scan = await member.upload('/scans', label);
  assert.equal(scan.candidates[0].name, 'Philosykos');
  assert.equal(scan.isNameRead, true);
});

test('a picture without text gives no candidates', async () => {
  const blank = await createCanvas({width: 1, height: 900}).png().toBuffer();
  assert.deepEqual((await member.upload('/scans', blank)).candidates, []);
});

test('the photo is not stored', async () => {
  const listMediaFiles = () =>
    readdir(server.app.settings.mediaDirectory, {recursive: true});
  const expected = await listMediaFiles();
  await member.upload('/scans', photo);
  assert.deepEqual(await listMediaFiles(), expected);
});

const UNREADABLE_FILES = {
  'an empty file': Buffer.alloc(0),
  'a text file': 'Creed Aventus',
  'a truncated JPEG': photo.subarray(0, photo.length / 2),
  'an SVG file':
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
};

for (const [description, contents] of Object.entries(UNREADABLE_FILES)) {
  test(`${description} gives 415`, async () => {
    await assert.rejects(member.upload('/scans', contents), {status: 415});
  });
}

test('a small file that claims a giant picture gives 413', async () => {
  const giant = Buffer.from(photo);
  const frameHeaderOffset = giant.indexOf(Buffer.from([0xff, 0xc0]));
  giant.writeUInt16BE(30_000, frameHeaderOffset + 5);
  giant.writeUInt16BE(30_000, frameHeaderOffset + 7);
  await assert.rejects(member.upload('/scans', giant), {status: 413});
});

test('a crash fails one scan, and the next one starts a new process', async () => {
  const interrupted = labelReader.identifyLabel(photo, catalog);
  const queued = labelReader.identifyLabel(photo, catalog);
  await setImmediate();
  latestChildProcess.kill('SIGKILL');
  await assert.rejects(interrupted, {statusCode: 503, code: 'scan_failed'});
  assert.equal((await queued).candidateIds[0], AVENTUS_ID);
});

test('a crash between scans fails none', async () => {
  await labelReader.identifyLabel(photo, catalog);
  latestChildProcess.kill('SIGKILL');
  await once(latestChildProcess, 'exit');
  const {candidateIds} = await labelReader.identifyLabel(photo, catalog);
  assert.equal(candidateIds[0], AVENTUS_ID);
});

test('a full queue refuses the next photo', async () => {
  const accepted = Promise.allSettled(
    Array.from({length: MAX_QUEUED_PHOTOS}, () =>
      labelReader.identifyLabel(Buffer.alloc(1), catalog),
    ),
  );
  await assert.rejects(labelReader.identifyLabel(photo, catalog), {
    statusCode: 503,
    code: 'scan_busy',
  });
  await accepted;
});
