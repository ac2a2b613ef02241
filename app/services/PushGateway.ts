import type { Notification } from '@ruisetu/domain/notification';

export interface PushGateway {
  /** Registers this device for the signed-in user. Called each time an approved user signs in. */
  register(): Promise<void>;
  /** Calls `listener` for each new notification. Returns a function that unsubscribes it. */
  onMessage(listener: (notification: Notification) => void): () => void;
}
