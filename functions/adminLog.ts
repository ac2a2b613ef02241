import type { CallContext } from './action';
import { collections } from './database';
import type { AdminLogEntry } from './documents';

export function logAdminAction(
  { transaction, userId, now }: CallContext,
  action: AdminLogEntry['action'],
  targetId: string,
): void {
  transaction.create(collections.adminLog.doc(), {
    adminId: userId,
    action,
    targetId,
    createdAt: now,
  });
}
