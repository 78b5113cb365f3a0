import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  foldHandle,
  normalizeHandle,
  posesAsStaff,
  validateHandle,
} from '@spritzfolk/rules/handles';

test('a typed handle loses its "@", case and surrounding space', () => {
  assert.equal(normalizeHandle(' @Oud_Fan '), 'oud_fan');
});

test('a handle has 3 to 20 letters, digits or underscores', () => {
  const handles = [
    'ab',
    'abc',
    'a'.repeat(20),
    'a'.repeat(21),
    'a-b',
    'hermès',
  ];
  assert.deepEqual(
    handles.filter(handle => !validateHandle(handle)),
    ['abc', 'a'.repeat(20)],
  );
});

test('underscores and look-alike digits fold away', () => {
  assert.equal(
    foldHandle('fragranc3_0f_the_day'),
    foldHandle('fragranceoftheday'),
  );
  assert.equal(foldHandle('dai1y'), foldHandle('da1ly'));
});

test('handles that pose as staff are detected', () => {
  const handles = [
    'admin',
    'adm1n',
    'admin123',
    'the_admin',
    'a_d_m_i_n',
    'officialdior',
    'm0derator',
    'my5pritzf0lkfan',
    'support_team',
  ];
  assert.deepEqual(handles.filter(posesAsStaff), handles);
});

test('ordinary words that contain a staff word are allowed', () => {
  assert.deepEqual(
    ['badminton_fan', 'supportive_sam', 'unofficial_nose'].filter(posesAsStaff),
    [],
  );
});
