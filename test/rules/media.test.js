import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  validateMediaSelection,
  validateVideoDuration,
} from '@spritzfolk/rules/media';

const photo = {kind: 'photo'};
const video = {kind: 'video'};

test('a video is measured in whole seconds', () => {
  assert.equal(validateVideoDuration(60.4), null);
  assert.match(validateVideoDuration(60.5), /up to 60 seconds/);
});

test('a post takes four photos but not five', () => {
  assert.equal(validateMediaSelection(Array(4).fill(photo)), null);
  assert.notEqual(validateMediaSelection(Array(5).fill(photo)), null);
});

test('a video must be the only attachment', () => {
  assert.equal(validateMediaSelection([video]), null);
  assert.notEqual(validateMediaSelection([photo, video]), null);
});
