import { useNavigation } from '@react-navigation/native';
import { getSide, isUsersTurn } from '@ruisetu/domain/negotiation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveList } from '../../components/LiveList';
import { useActiveNegotiations } from '../../hooks/useActiveNegotiations';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { queryDeals, queryNegotiationsBySide } from '../../services/queries';
import { NegotiationCard } from './NegotiationCard';

const SIDE_BY_SEGMENT = { sent: 'buyer', received: 'seller', deals: null } as const;

export function NegotiationList({
  segment,
}: {
  segment: keyof typeof SIDE_BY_SEGMENT;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useNow();
  const userId = useProfile().id;
  const side = SIDE_BY_SEGMENT[segment];
  const query = useLiveQuery(side ? queryNegotiationsBySide(userId, side) : queryDeals(userId));

  // These come first even when they are older than the loaded pages.
  const awaitingUser = useActiveNegotiations().filter(
    (negotiation) => getSide(negotiation, userId) === side && isUsersTurn(negotiation, userId, now),
  );
  const awaitingIds = new Set(awaitingUser.map(({ id }) => id));
  const items = query.items && [
    ...awaitingUser,
    ...query.items.filter(({ id }) => !awaitingIds.has(id)),
  ];

  return (
    <LiveList
      query={{ ...query, items }}
      renderItem={(negotiation) => <NegotiationCard negotiation={negotiation} now={now} />}
      emptyState={{
        icon: 'swap-horizontal-outline',
        title: t(`trades.${segment}.empty`),
        message: t(`trades.${segment}.emptyHint`),
        action:
          segment === 'received'
            ? { label: t('lotForm.newTitle'), onPress: () => navigate('LotForm') }
            : { label: t('trades.browse'), onPress: () => navigate('Tabs', { screen: 'Board' }) },
      }}
    />
  );
}
