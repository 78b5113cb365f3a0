import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  validateBio,
  validateDisplayName,
  validateEmail,
} from '@spritzfolk/rules/accounts';
import {countCharacters} from '@spritzfolk/rules/text';
import fc from 'fast-check';

import {assertProperty} from '../support/properties.js';

const JOINED_EMOJI = '👨‍👩‍👧‍👦';

test('countCharacters agrees with Intl.Segmenter', () => {
  const unit = fc.constantFrom(
    'a',
    'é',
    'e\u0301',
    ' ',
    '\r\n',
    JOINED_EMOJI,
    '🇫🇷',
    '👍🏽',
    'น้ำ',
    '한',
  );
  assertProperty(
    fc.property(fc.string({unit}), text => {
      assert.equal(
        countCharacters(text),
        [...new Intl.Segmenter().segment(text)].length,
      );
    }),
  );
});

test('a bio of 159 letters and a joined emoji is accepted', () => {
  assert.equal(validateBio('a'.repeat(159) + JOINED_EMOJI), null);
});

test('a bio of 160 letters and a joined emoji is refused', () => {
  assert.match(validateBio('a'.repeat(160) + JOINED_EMOJI), /160 characters/);
});

test('one grapheme with thousands of combining marks exceeds the byte ceiling', () => {
  assert.match(validateBio(`a${'\u0301'.repeat(5000)}`), /160 characters/);
});

test('a display name of invisible code points is refused', () => {
  assert.match(validateDisplayName('\u200b\u3164'), /Enter the name/);
});

test('an e-mail address that could alter a mail header is refused', () => {
  for (const email of [
    'a@example.com,b@example.com',
    'a@example.com\nbcc: b@example.com',
    'a <a@example.com>',
  ]) {
    assert.notEqual(validateEmail(email), null, email);
  }
});

test('an e-mail address with a plus tag and an apostrophe is accepted', () => {
  assert.equal(validateEmail("o'neil+scent@mail.example.co.uk"), null);
});
