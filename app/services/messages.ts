import { toDomainError } from '@ruisetu/domain/errors';
import { randomUUID } from 'expo-crypto';

import { setDelivery } from '../stores/deliveryStore';
import { type OutgoingMessage, saveData, useSavedDataStore } from '../stores/savedDataStore';
import { call } from './call';

/** Messages are sent one at a time, so that they arrive in the order typed. */
let sendQueue = Promise.resolve();

function getOutbox(): OutgoingMessage[] {
  return useSavedDataStore.getState().outbox ?? [];
}

async function deliverMessage(message: OutgoingMessage): Promise<void> {
  // Signing out empties the outbox, and the next user must not send what was queued.
  if (!getOutbox().includes(message)) return;
  try {
    await call('sendMessage', message);
  } catch (error) {
    setDelivery(message.requestId, toDomainError(error));
  }
}

/** Sends a message of the outbox. Its request id makes a repeated send harmless. */
export function queueDelivery(message: OutgoingMessage): void {
  setDelivery(message.requestId, 'sending');
  sendQueue = sendQueue.then(() => deliverMessage(message));
}

/** The message stays in the outbox until the thread shows it or the user discards it. */
export function sendMessage(negotiationId: string, body: string): void {
  const message = { requestId: randomUUID(), negotiationId, body };
  saveData('outbox', [...getOutbox(), message]);
  queueDelivery(message);
}

export function removeFromOutbox(requestIds: string[]): void {
  const remaining = getOutbox().filter(({ requestId }) => !requestIds.includes(requestId));
  if (remaining.length < getOutbox().length) saveData('outbox', remaining);
}
