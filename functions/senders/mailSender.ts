import { createTransport } from 'nodemailer';

import { type MailSender, SEND_TIMEOUT_MS } from './types';

interface MailOptions {
  url: string;
  from: string;
  to: string;
  timeoutMs?: number;
}

export function createMailSender({
  url,
  from,
  to,
  timeoutMs = SEND_TIMEOUT_MS,
}: MailOptions): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return async (mail) => {
    await transport.sendMail({ from, to, ...mail });
  };
}
