import {expect} from '@playwright/test';

/** Drives the app in one browser context, by the names that a member sees. */
export class Phone {
  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  /** A string `name` must match exactly. Screens under the top one are ignored. */
  getByRole(role, name) {
    return this.page.getByRole(role, {name, exact: true});
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getPost(text) {
    return this.page.getByRole('article').filter({hasText: text});
  }

  /** The stand-in for a system notification or share sheet. */
  getBanner(text) {
    return this.page.locator('.banner', {hasText: text});
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  /** Taps a button in the open sheet or dialog. */
  tapDialogButton(name) {
    return this.page
      .locator('[role=dialog], [role=alertdialog]')
      .getByRole('button', {name, exact: true})
      .click();
  }

  tapTab(name) {
    return this.getByRole('tab', name).click();
  }

  fillField(label, text) {
    return this.page
      .getByLabel(label, {exact: true})
      .filter({visible: true})
      .fill(text);
  }

  /** Waits for the search, because its results replace the popular fragrances. */
  async searchFragrances(text) {
    await Promise.all([
      this.page.waitForResponse('**/v1/search?*'),
      this.fillField('Search by name or house', text),
    ]);
  }

  /** Runs `openChooser`, then answers it with `{name, mimeType, buffer}` files. */
  async chooseFiles(openChooser, files) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openChooser(),
    ]);
    await chooser.setFiles(files);
  }

  /** Writes to storage are asynchronous, so a reload can lose a recent one. */
  waitForStoredText(text) {
    const readStorage = async () =>
      JSON.stringify(await this.page.context().storageState({indexedDB: true}));
    return expect.poll(readStorage).toContain(text);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Sets one of the dev panel's switches, such as "cameraDenied". */
  setSwitch(name, value) {
    const cookieValue = encodeURIComponent(JSON.stringify(value));
    return this.page
      .context()
      .addCookies([{name, value: cookieValue, url: this.server.webUrl}]);
  }

  /** Resolves once the phone can receive pushes. */
  async signIn(email) {
    await this.fillField('E-mail', email);
    await this.tapButton('Send me a code');
    await expect(this.getText('Check your e-mail')).toBeVisible();
    await Promise.all([
      this.page.waitForResponse('**/v1/me/push-token'),
      this.fillField('Sign-in code', this.server.mailbox.findLatestCode(email)),
    ]);
    await expect(this.getText('Check your e-mail')).toBeHidden();
  }
}
