import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {startTestServer} from '../../support/server.js';

const CONTACT_EMAIL = 'help@example.com';

let server;

before(async () => {
  server = await startTestServer({variables: {CONTACT_EMAIL}});
});
after(() => server.close());

function listTexts({title, summary, sections}) {
  return [
    title,
    summary,
    ...sections.flatMap(section => Object.values(section).flat()),
  ];
}

for (const slug of ['policy', 'terms', 'privacy', 'contact', 'deletion']) {
  test(`the ${slug} page has all the text that the app shows`, async () => {
    const texts = listTexts(await server.guest.get(`/documents/${slug}`));
    const html = await (await fetch(`${server.url}/${slug}`)).text();
    assert.deepEqual(
      texts.filter(text => !html.includes(text)),
      [],
    );
  });

  test(`the ${slug} document names the contact address`, async () => {
    const texts = listTexts(await server.guest.get(`/documents/${slug}`));
    assert.ok(texts.some(text => text.includes(CONTACT_EMAIL)));
  });
}

test('an unknown document answers 404', () =>
  assert.rejects(server.guest.get('/documents/cookies'), {status: 404}));
