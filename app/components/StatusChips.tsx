import type { LotStatus } from '@ruisetu/domain/lot';
import {
  getEffectiveStatus,
  isUsersTurn,
  type Negotiation,
  type NegotiationStatus,
} from '@ruisetu/domain/negotiation';
import type { ProfileStatus } from '@ruisetu/domain/profile';
import type { SampleStatus } from '@ruisetu/domain/sample';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../hooks/useProfile';
import type { Tone } from '../theme';
import { StatusChip } from './ui';

type Status = LotStatus | NegotiationStatus | ProfileStatus | 'yourTurn';

const STATUS_TONES: Record<Status, Tone> = {
  draft: 'warning',
  open: 'success',
  closed: 'neutral',
  withdrawn: 'danger',
  yourTurn: 'warning',
  active: 'neutral',
  agreed: 'success',
  declined: 'danger',
  expired: 'danger',
  cancelled: 'danger',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  suspended: 'danger',
};

export function StateChip({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function NegotiationChip({
  negotiation,
  now,
}: {
  negotiation: Negotiation;
  now: number;
}): ReactElement {
  const isOwnTurn = isUsersTurn(negotiation, useProfile().id, now);
  return <StateChip status={isOwnTurn ? 'yourTurn' : getEffectiveStatus(negotiation, now)} />;
}

/** A buyer sees a missing or rejected video as unverified. Only the owner is told of a rejection. */
export function SampleChip({
  status,
  isOwner = false,
}: {
  status: SampleStatus;
  isOwner?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (status === 'verified')
    return <StatusChip tone="success" icon="shield-checkmark" label={t('sample.verified')} />;
  if (status === 'rejected' && isOwner)
    return <StatusChip tone="danger" label={t('sample.rejected')} />;
  return <StatusChip tone="warning" label={t('sample.unverified')} />;
}
