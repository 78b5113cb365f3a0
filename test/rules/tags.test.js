import assert from 'node:assert/strict';
import {test} from 'node:test';

import {buildPostText} from '@spritzfolk/rules/posts';
import {
  extractTags,
  findTagBeforeCursor,
  splitPostText,
} from '@spritzfolk/rules/tags';
import fc from 'fast-check';

import {assertProperty} from '../support/properties.js';

const postText = fc.string({
  unit: fc.constantFrom(
    '#',
    '@',
    ' ',
    '\n',
    'sotd',
    'SOTD',
    'oud',
    'é',
    '4',
    '_',
    'https://a.co/',
    '🌹',
  ),
});

const EXTRACTION_CASES = [
  ['Thai and Devanagari tags stay whole', '#น้ำหอม #इत्र', ['น้ำหอม', 'इत्र']],
  ['an inner joiner stays in the tag', '#عطر\u200cها', ['عطر\u200cها']],
  ['a full-width sign starts a tag', '今日の＃香水', ['香水']],
  ['stacked combining marks make none', `#ab${'\u0301'.repeat(200)}`, []],
  ['digits alone make a tag', '#4711', ['4711']],
  [
    'case and composition do not make a second tag',
    '#Herme\u0300s #HERMÈS',
    ['hermès'],
  ],
  ['30 letters make a tag', `#${'a'.repeat(30)}`, ['a'.repeat(30)]],
  ['31 letters make none', `#${'a'.repeat(31)}`, []],
  ['one letter makes none', '#a', []],
  [
    'a URL fragment makes none',
    'https://example.com/#notes example.com/a?b=#top',
    [],
  ],
  ['punctuation ends a tag', '(#oud), #rose!', ['oud', 'rose']],
  ['tags may follow each other without a space', '#oud#rose', ['oud', 'rose']],
];

for (const [title, text, expectedTags] of EXTRACTION_CASES) {
  test(`extractTags: ${title}`, () => {
    assert.deepEqual(extractTags(text), expectedTags);
  });
}

test('splitPostText finds a handle but not an e-mail address', () => {
  const handles = splitPostText('Ask @Oud_Fan or me@example.com').flatMap(
    ({handle}) => handle ?? [],
  );
  assert.deepEqual(handles, ['oud_fan']);
});

test('the segments of splitPostText rejoin to the text', () => {
  assertProperty(
    fc.property(postText, text => {
      assert.equal(
        splitPostText(text)
          .map(segment => segment.text)
          .join(''),
        text,
      );
    }),
  );
});

test('the SOTD toggle always yields the tag, and adds it only once', () => {
  assertProperty(
    fc.property(postText, text => {
      const taggedText = buildPostText({text, isSotd: true});
      assert.ok(extractTags(taggedText).includes('sotd'));
      assert.equal(buildPostText({text: taggedText, isSotd: true}), taggedText);
    }),
  );
});

test('findTagBeforeCursor returns the tag only while the cursor is in it', () => {
  assert.equal(findTagBeforeCursor('new #bli today', 8), '#bli');
  assert.equal(findTagBeforeCursor('new #bli today', 9), null);
});
