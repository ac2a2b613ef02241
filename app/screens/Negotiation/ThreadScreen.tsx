import { useNavigation } from '@react-navigation/native';
import type { Lot } from '@ruisetu/domain/lot';
import type { Move } from '@ruisetu/domain/moves';
import {
  canSendMessage,
  getEffectiveStatus,
  getSide,
  type Negotiation,
  type TimelineEntry,
} from '@ruisetu/domain/negotiation';
import { getOppositeSide } from '@ruisetu/domain/offer';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { DocumentFallback } from '../../components/DocumentFallback';
import { OfferButton } from '../../components/OfferButton';
import { NegotiationChip } from '../../components/StatusChips';
import { Banner, Header, Row, Screen, ScreenFooter } from '../../components/ui';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { type LiveQuery, useLiveQuery } from '../../hooks/useLiveQuery';
import { useLot } from '../../hooks/useLot';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../routes';
import { sendMessage } from '../../services/messages';
import { queryTimeline } from '../../services/queries';
import { MessageInput } from './MessageInput';
import { MoveButtons } from './MoveButtons';
import { MoveDialog, type PendingMove } from './MoveDialog';
import { PinnedLot } from './PinnedLot';
import { Timeline } from './Timeline';
import { useMarkThreadRead } from './useMarkThreadRead';

function Thread({
  negotiation,
  timeline,
}: {
  negotiation: Negotiation;
  timeline: LiveQuery<TimelineEntry>;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useNow();
  const side = getSide(negotiation, useProfile().id);
  const otherSide = getOppositeSide(side);
  const lot = useLot(negotiation.lotId).data;
  const list = useRef<FlatList<TimelineEntry>>(null);
  const [pendingMove, setPendingMove] = useState<PendingMove | null>(null);
  // On a small phone the keyboard would leave no room for the timeline.
  const isTyping = useIsKeyboardOpen();
  useMarkThreadRead(negotiation, side);

  function startMove(move: Move, seenLot: Lot): void {
    if (move === 'counter') navigate('OfferComposer', { seenLot, negotiationId: negotiation.id });
    else setPendingMove({ move, negotiation });
  }

  function submitMessage(body: string): void {
    sendMessage(negotiation.id, body);
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      header={
        <Header title={negotiation.tradingIds[otherSide]} subtitle={t(`sides.${otherSide}`)}>
          <NegotiationChip negotiation={negotiation} now={now} />
        </Header>
      }
    >
      {!isTyping && <PinnedLot negotiation={negotiation} lot={lot} />}
      <Timeline ref={list} query={timeline} negotiation={negotiation} side={side} now={now} />
      <ScreenFooter>
        {lot && !isTyping && getEffectiveStatus(negotiation, now) === 'active' && (
          <MoveButtons
            negotiation={negotiation}
            lot={lot}
            side={side}
            now={now}
            onMove={(move) => startMove(move, lot)}
          />
        )}
        {canSendMessage(negotiation, now) ? (
          <MessageInput onSend={submitMessage} />
        ) : (
          <>
            <Banner
              tone="neutral"
              message={t(`thread.endings.${negotiation.endReason ?? 'expired'}`)}
            />
            {side === 'buyer' && lot?.status === 'open' && (
              <Row>
                <OfferButton lot={lot} label={t('offer.makeNew')} />
              </Row>
            )}
          </>
        )}
      </ScreenFooter>
      {pendingMove && <MoveDialog {...pendingMove} onClose={() => setPendingMove(null)} />}
    </Screen>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const { negotiationId } = route.params;
  const document = useLiveDocument('negotiations', negotiationId);
  const timeline = useLiveQuery(queryTimeline(negotiationId));
  if (!document.data) {
    return (
      <DocumentFallback
        title={t('thread.title')}
        document={document}
        missingMessage={t('errors.negotiationNotFound')}
      />
    );
  }
  return <Thread key={negotiationId} negotiation={document.data} timeline={timeline} />;
}
