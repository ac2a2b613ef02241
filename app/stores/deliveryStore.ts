import type { DomainError } from '@ruisetu/domain/errors';
import { create } from 'zustand';

type Delivery = 'sending' | DomainError;

/** The state of each outbox message by request id. A message left by an earlier run has none. */
export const useDeliveryStore = create<Record<string, Delivery>>(() => ({}));

export function setDelivery(requestId: string, delivery: Delivery): void {
  useDeliveryStore.setState({ [requestId]: delivery });
}
