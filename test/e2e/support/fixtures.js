import {test as base, expect} from '@playwright/test';

import {createServerStandIns} from '../../../dev/server/standIns.js';
import {startTestServer} from '../../support/server.js';
import {serveWebApp} from './buildWebApp.js';
import {Phone} from './Phone.js';

export {expect};

// Chromium itself logs each refused or offline request.
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

function collectConsoleProblems(page, problems) {
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
}

export const test = base.extend({
  /** `startTestServer` with the dev stand-ins, on a database of this test's own. */
  server: async ({}, provide) => {
    const server = await startTestServer(await createServerStandIns());
    const webApp = await serveWebApp(server.url);
    await provide({...server, webUrl: webApp.url});
    await webApp.close();
    await server.close();
  },

  /**
   * `openPhone(member?, {path?, ...contextOptions})` opens the app in a new
   * browser context and signs `member` in. A console error fails the test.
   */
  openPhone: async ({browser, server}, provide) => {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (member, {path = '/', ...contextOptions} = {}) => {
      const context = await browser.newContext({
        baseURL: server.webUrl,
        ...contextOptions,
      });
      contexts.push(context);
      const phone = new Phone(await context.newPage(), server);
      collectConsoleProblems(phone.page, consoleProblems);
      await phone.page.goto(path);
      if (member) {
        await phone.signIn(member.email);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});
