import type { PendingUser } from '@ruisetu/domain/profile';
import type { UserVerdict } from '@ruisetu/domain/schemas/account';
import { formatDateTime } from '@ruisetu/domain/text/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirmDetails } from '../../components/FirmDetails';
import { TradingIdTag } from '../../components/TradingIdTag';
import { Banner, Button, Card, Dialog, Row, Text } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { UserRejectionDialog } from './UserRejectionDialog';

export function PendingUserCard({
  user,
  onReload,
}: {
  user: PendingUser;
  onReload: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { profile, identity } = user;
  const reviewUser = useMutation('reviewUser');
  const [openDialog, setOpenDialog] = useState<UserVerdict['decision'] | null>(null);

  /** Reloads after a cancel too, because the dialog may have reported that the details changed. */
  function closeDialog(): void {
    setOpenDialog(null);
    onReload();
  }

  async function submitVerdict(verdict: UserVerdict): Promise<void> {
    await reviewUser({ userId: profile.id, revision: profile.revision, verdict });
    closeDialog();
  }

  return (
    <Card testID="pending-user">
      <Row spread>
        <TradingIdTag tradingId={profile.tradingId} />
        <Text variant="caption" color="textSecondary">
          {formatDateTime(t, profile.createdAt)}
        </Text>
      </Row>
      <FirmDetails profile={profile} identity={identity} />
      {user.hasGstChecksumError && <Banner tone="warning" message={t('admin.users.gstChecksum')} />}
      {user.hasDuplicateGst && <Banner tone="warning" message={t('admin.users.gstDuplicate')} />}
      <Row align="stretch">
        <Button
          fill
          variant="danger"
          label={t('admin.reject')}
          onPress={() => setOpenDialog('reject')}
        />
        <Button fill label={t('admin.users.approve')} onPress={() => setOpenDialog('approve')} />
      </Row>
      {openDialog === 'approve' && (
        <Dialog
          title={t('admin.users.approveTitle')}
          message={identity.firmName}
          onClose={closeDialog}
          action={{
            label: t('admin.users.approve'),
            run: () => submitVerdict({ decision: 'approve' }),
          }}
        />
      )}
      {openDialog === 'reject' && (
        <UserRejectionDialog
          firmName={identity.firmName}
          onReject={submitVerdict}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}
