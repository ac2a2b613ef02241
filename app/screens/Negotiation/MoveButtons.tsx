import type { Lot } from '@ruisetu/domain/lot';
import { findMoveError, type Move } from '@ruisetu/domain/moves';
import type { Negotiation } from '@ruisetu/domain/negotiation';
import type { Side } from '@ruisetu/domain/offer';
import { formatQuantity } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, type ButtonProps, Column, Row, Text } from '../../components/ui';
import { useIsOnline } from '../../stores/networkStore';

interface MoveButtonsProps {
  negotiation: Negotiation;
  lot: Lot;
  side: Side;
  now: number;
  onMove: (move: Move) => void;
}

/** The buttons of an active negotiation, enabled by the same table of moves as the server applies. */
export function MoveButtons({
  negotiation,
  lot,
  side,
  now,
  onMove,
}: MoveButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const attempt = { side, offerId: negotiation.offer.id, remaining: lot.remaining, now };
  const isOwnTurn = negotiation.turn === side;

  function getButtonProps(move: Move): ButtonProps {
    return {
      label: t(`thread.moves.${move}`),
      disabled: !isOnline || findMoveError(negotiation, { ...attempt, move }) !== null,
      onPress: () => onMove(move),
    };
  }

  return (
    <>
      {negotiation.offer.terms.quantity > lot.remaining && lot.status === 'open' && (
        <Banner
          tone="warning"
          message={t('thread.shortStock', { quantity: formatQuantity(t, lot.remaining, lot.unit) })}
        >
          {isOwnTurn && (
            <Button
              {...getButtonProps('counter')}
              variant="outline"
              label={t('thread.counterRemaining')}
            />
          )}
        </Banner>
      )}
      {!isOwnTurn && (
        <Row>
          <Column fill>
            <Text variant="caption" color="textSecondary">
              {t('thread.waitingFor', { tradingId: negotiation.tradingIds[negotiation.turn] })}
            </Text>
          </Column>
          <Button variant="link" {...getButtonProps('withdraw')} />
        </Row>
      )}
      <Row align="stretch">
        <Button fill variant="danger" {...getButtonProps('decline')} />
        <Button fill variant="outline" {...getButtonProps('counter')} />
        <Button fill {...getButtonProps('accept')} />
      </Row>
    </>
  );
}
