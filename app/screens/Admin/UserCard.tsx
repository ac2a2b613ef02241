import type { Profile } from '@ruisetu/domain/profile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileRows } from '../../components/FirmDetails';
import { StateChip } from '../../components/StatusChips';
import { TradingIdTag } from '../../components/TradingIdTag';
import { Banner, Button, Card, Column, Dialog, Row } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';

export function UserCard({
  user,
  onChange,
}: {
  user: Profile;
  onChange: (user: Profile) => void;
}): ReactElement {
  const { t } = useTranslation();
  const setUserSuspended = useMutation('setUserSuspended');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isDeleting = user.deletionRequestedAt !== null;
  const willSuspend = user.status === 'approved';
  const canToggle = willSuspend || (user.status === 'suspended' && !isDeleting);
  const action = willSuspend ? 'suspend' : 'reinstate';

  async function toggleSuspension(): Promise<void> {
    await setUserSuspended({ userId: user.id, isSuspended: willSuspend });
    setIsDialogOpen(false);
    onChange({ ...user, status: willSuspend ? 'suspended' : 'approved' });
  }

  return (
    <Card>
      <Row spread>
        <TradingIdTag tradingId={user.tradingId} />
        <StateChip status={user.status} />
      </Row>
      <Column>
        <ProfileRows profile={user} />
      </Column>
      {isDeleting && <Banner tone="neutral" message={t('errors.deletionPending')} />}
      {canToggle && (
        <Button
          variant={willSuspend ? 'danger' : 'outline'}
          label={t(`admin.${action}.label`)}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <Dialog
          title={t(`admin.${action}.title`, { tradingId: user.tradingId })}
          message={t(`admin.${action}.message`)}
          onClose={() => setIsDialogOpen(false)}
          action={{
            label: t(`admin.${action}.label`),
            isDestructive: willSuspend,
            run: toggleSuspension,
          }}
        />
      )}
    </Card>
  );
}
