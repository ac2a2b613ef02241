import type { Negotiation, TimelineEntry } from '@ruisetu/domain/negotiation';
import { getOppositeSide, type Side } from '@ruisetu/domain/offer';
import { formatTime } from '@ruisetu/domain/text/dates';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui';
import { Bubble, MaskedNotice, SystemPill } from './Bubble';
import { ContactCard } from './ContactCard';
import { DealNote } from './DealNote';
import { OfferEntry } from './OfferEntry';

type Entry<Kind> = Extract<TimelineEntry, { kind: Kind }>;

interface TimelineRowProps<Item = TimelineEntry> {
  entry: Item;
  negotiation: Negotiation;
  /** The reader's side. */
  side: Side;
  now: number;
}

const MessageEntry = memo(function MessageEntry({
  entry,
  isOwn,
}: {
  entry: Entry<'message'>;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Bubble isOwn={isOwn} caption={formatTime(t, entry.createdAt)}>
        <Text isUserText selectable color={isOwn ? 'onDark' : 'text'}>
          {entry.body}
        </Text>
      </Bubble>
      {isOwn && entry.wasMasked && <MaskedNotice />}
    </>
  );
});

function EventEntry({ entry, negotiation, side }: TimelineRowProps<Entry<'event'>>): ReactElement {
  const { t } = useTranslation();
  const tradingId = negotiation.tradingIds[getOppositeSide(side)];
  const description = t(`thread.events.${entry.endReason}`, {
    tradingId,
    context: entry.side === side ? 'own' : undefined,
  });
  return (
    <>
      <SystemPill text={`${description} · ${formatTime(t, entry.createdAt)}`} />
      {negotiation.deal && (
        <>
          <DealNote negotiation={negotiation} deal={negotiation.deal} />
          <ContactCard negotiationId={negotiation.id} tradingId={tradingId} />
        </>
      )}
    </>
  );
}

export function TimelineRow(props: TimelineRowProps): ReactElement {
  const { entry, negotiation, side, now } = props;
  switch (entry.kind) {
    case 'offer':
      return (
        <OfferEntry
          negotiation={negotiation}
          offer={entry.offer}
          isOwn={entry.side === side}
          now={now}
        />
      );
    case 'message':
      return <MessageEntry entry={entry} isOwn={entry.side === side} />;
    case 'event':
      return <EventEntry {...props} entry={entry} />;
  }
}
