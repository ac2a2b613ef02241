import {
  type Notification,
  NOTIFICATION_TYPES,
  type NotificationContent,
} from '@ruisetu/domain/notification';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../database';
import { enqueueJob } from './enqueueJob';

export interface Recipient {
  userId: string;
  /** False skips WhatsApp. Otherwise the user's opt-in decides at the time of sending. */
  allowsWhatsApp?: boolean;
}

/** Writes one in-app notification per recipient and enqueues the WhatsApp copies. */
export function writeNotifications(
  transaction: Transaction,
  recipients: Recipient[],
  targetId: string,
  content: NotificationContent,
  now: number,
): void {
  const { kind } = NOTIFICATION_TYPES[content.key];
  const whatsAppNotifications: Notification[] = [];
  for (const { userId, allowsWhatsApp = true } of recipients) {
    const reference = collections.notifications.doc();
    const notification = {
      ...content,
      id: reference.id,
      userId,
      kind,
      targetId,
      read: false,
      createdAt: now,
    };
    transaction.create(reference, notification);
    if (allowsWhatsApp) whatsAppNotifications.push(notification);
  }
  if (whatsAppNotifications.length > 0) {
    enqueueJob(transaction, { kind: 'whatsapp', notifications: whatsAppNotifications });
  }
}
