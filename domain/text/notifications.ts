import type { TFunction } from 'i18next';

import type { NotificationContent } from '../notification';
import { formatLotHeading, formatPrice, formatQuantity } from './lots';

export interface NotificationText {
  title: string;
  body: string;
  /** The formatted values, in the order of the WhatsApp template's parameters. */
  params: string[];
}

function formatValues(t: TFunction, content: NotificationContent): Record<string, string> {
  switch (content.key) {
    case 'marketUpdate':
    case 'sampleVerified':
    case 'accountApproved':
    case 'accountRejected':
    case 'accountReinstated':
      return content.values;
    case 'sampleRejected':
      return {
        lotCode: content.values.lotCode,
        reason: t(`sample.rejectionReasons.${content.values.reason}`),
      };
    default: {
      const { tradingId, price, quantity, unit } = content.values;
      return {
        tradingId,
        lot: formatLotHeading(t, content.values),
        price: formatPrice(t, price, unit),
        quantity: formatQuantity(t, quantity, unit),
      };
    }
  }
}

export function formatNotification(t: TFunction, content: NotificationContent): NotificationText {
  const values = formatValues(t, content);
  return {
    title: t(`notifications.${content.key}.title`),
    body: t(`notifications.${content.key}.body`, { replace: values }),
    params: Object.values(values),
  };
}
