import nodemailer from 'nodemailer';

import {ApiError} from './errors.js';

// Shorter than the app's request timeout, so the member sees the real cause.
const SMTP_TIMEOUT_MS = 6000;

export function createMailer({smtpUrl, mailFrom}) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    maxRequeues: 1,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMail({to, subject, text}) {
    try {
      await transport.sendMail({from: mailFrom, to, subject, text});
    } catch (error) {
      // An SMTP reply can quote the recipient, so only its codes are logged.
      const cause = new Error(`SMTP ${error.code} ${error.responseCode ?? ''}`);
      throw new ApiError(
        503,
        'mail_unavailable',
        'We couldn’t send the e-mail. Check the address, or try again in a moment.',
        {cause},
      );
    }
  }

  return {sendMail, close: () => transport.close()};
}
