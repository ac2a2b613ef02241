import type { Language } from '@ruisetu/domain/language';

export const SEND_TIMEOUT_MS = 10_000;

export interface GatewayMessage {
  /** An E.164 number. */
  to: string;
  /** The name of a template registered with the provider. */
  template: string;
  language: Language;
  params: string[];
  /** The template with its parameters filled in. */
  text: string;
  idempotencyKey: string;
}

/** Mail always goes to the operator. */
export interface Mail {
  subject: string;
  text: string;
}

export type MessageSender = (message: GatewayMessage) => Promise<void>;
export type MailSender = (mail: Mail) => Promise<void>;

export interface Senders {
  sendSms: MessageSender;
  sendWhatsApp: MessageSender;
  sendMail: MailSender;
}
