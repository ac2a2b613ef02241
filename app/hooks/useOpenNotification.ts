import { useNavigation } from '@react-navigation/native';
import { type Notification, NOTIFICATION_TYPES } from '@ruisetu/domain/notification';

import { logFailure } from '../services/logFailure';
import { markNotificationsRead } from '../services/writes';

/** Returns a function that marks a notification read and opens its target. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();

  return ({ id, key, read, targetId }) => {
    if (!read) markNotificationsRead([id]).catch(logFailure('Marking a notification read'));
    switch (NOTIFICATION_TYPES[key].target) {
      case 'negotiation':
        return navigation.navigate('Thread', { negotiationId: targetId });
      case 'lot':
        return navigation.navigate('LotDetail', { lotId: targetId });
      case 'marketUpdate':
        return navigation.navigate('MarketUpdate', { updateId: targetId });
      case 'profile':
        return navigation.navigate('Settings');
    }
  };
}
