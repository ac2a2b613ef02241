import type { Notification, NotificationContent } from '@ruisetu/domain/notification';

import type { Mail } from './senders/types';

// Documents that only the server reads. A TTL policy deletes a document at its `deleteAt`.

export interface BrokerClient {
  userId: string;
  clientName: string;
}

export interface SignInCode {
  /** Null once the code has been used. */
  codeHash: string | null;
  salt: string;
  expiresAt: number;
  failedAttemptCount: number;
  /** When each code of the last hour was sent. */
  sentAt: number[];
  deleteAt: Date;
}

export interface UniqueKey {
  ownerId: string;
}

export interface RequestReceipt {
  userId: string;
  result: unknown;
  deleteAt: Date;
}

export interface SendLogEntry {
  channel: 'sms' | 'whatsapp' | 'mail';
  userId: string | null;
  to: string;
  template: string;
  status: 'sending' | 'sent' | 'failed';
  error: string | null;
  createdAt: number;
  deleteAt: Date;
}

export interface AdminLogEntry {
  adminId: string;
  action:
    | 'approveUser'
    | 'rejectUser'
    | 'suspendUser'
    | 'reinstateUser'
    | 'verifySample'
    | 'rejectSample'
    | 'postMarketUpdate';
  targetId: string;
  createdAt: number;
}

export interface FanOutJob {
  kind: 'lotMatch' | 'marketUpdate';
  targetId: string;
  content: NotificationContent;
  /** The id of the last document processed; null before the first page. */
  cursor: string | null;
}

/** Work to do after a transaction commits. The document is deleted when the work is done. */
export type Job =
  | FanOutJob
  | { kind: 'whatsapp'; notifications: Notification[] }
  | { kind: 'mail'; userId: string; mail: Mail };
