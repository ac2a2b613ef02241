import { getFirebase } from '@ruisetu/app/services/dependencies';
import type { PushGateway } from '@ruisetu/app/services/PushGateway';
import { queryNotifications } from '@ruisetu/app/services/queries';
import { type QuerySubscription, watchQuery } from '@ruisetu/app/services/watchQuery';
import type { Notification } from '@ruisetu/domain/notification';

/** Delivers each notification document that is created after registration. */
export function createLocalPushGateway(): PushGateway {
  const listeners = new Set<(notification: Notification) => void>();
  let subscription: QuerySubscription | undefined;

  function watchNewNotifications(userId: string): QuerySubscription {
    let knownIds: string[] | undefined;
    return watchQuery(
      queryNotifications(userId),
      ({ items }) => {
        const newItems = items.filter(({ id }) => knownIds && !knownIds.includes(id));
        knownIds = items.map(({ id }) => id);
        for (const notification of newItems.reverse())
          listeners.forEach((listener) => listener(notification));
      },
      () => console.warn('The local push listener failed and will retry'),
    );
  }

  return {
    async register() {
      const { auth } = getFirebase();
      subscription?.unsubscribe();
      if (auth.currentUser) subscription = watchNewNotifications(auth.currentUser.uid);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) subscription?.unsubscribe();
      };
    },
  };
}
