import type { Notification } from '@ruisetu/domain/notification';
import { formatNotification } from '@ruisetu/domain/text/notifications';

import { collections } from '../database';
import { sendOnce } from '../senders/sendOnce';
import { translator } from '../senders/translator';
import type { MessageSender } from '../senders/types';

/** WhatsApp rejects a parameter that is empty or has line breaks, tabs or runs of spaces. */
function sanitizeParameter(text: string): string {
  return text.replace(/\s+/g, ' ').trim() || '-';
}

/** WhatsApp template names allow only lower-case letters, digits and underscores. */
function getTemplateName({ key }: Notification): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Sends `notification` in its user's language, if that user has opted in. */
export async function sendWhatsAppAlert(
  notification: Notification,
  send: MessageSender,
): Promise<void> {
  const { userId } = notification;
  const profile = (await collections.profiles.doc(userId).get()).data();
  if (!profile?.whatsappOptIn || profile.status === 'suspended') return;
  const identity = (await collections.identities.doc(userId).get()).data();
  if (!identity) return;

  const { title, body, params } = formatNotification(
    translator.getFixedT(profile.language),
    notification,
  );
  const to = identity.whatsapp;
  const template = getTemplateName(notification);
  await sendOnce(notification.id, { channel: 'whatsapp', userId, to, template }, () =>
    send({
      to,
      template,
      language: profile.language,
      params: params.map(sanitizeParameter),
      text: sanitizeParameter(`${title}: ${body}`),
      idempotencyKey: notification.id,
    }),
  );
}
