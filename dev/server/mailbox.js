import {once} from 'node:events';
import {promisify} from 'node:util';

import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** Starts an SMTP server on loopback that keeps messages, newest first. */
export async function startMailbox() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // Without it, closing waits 30 s for the server's pooled connections.
    closeTimeout: 1,
    async onData(stream, session, acknowledge) {
      const {subject, text} = await simpleParser(stream);
      const to = session.envelope.rcptTo[0].address;
      messages.unshift({id: messages.length, to, subject, text});
      acknowledge();
    },
  });
  smtpServer.on('error', error => console.warn(`Mailbox: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    findLatestCode: email =>
      messages.find(({to}) => to === email)?.subject.match(/\d{6}/)[0],
    async registerRoutes(app) {
      app.get('/dev-api/mailbox', {config: {access: 'public'}}, () => messages);
    },
    close: promisify(smtpServer.close.bind(smtpServer)),
  };
}
