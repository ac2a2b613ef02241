import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMutation } from '../hooks/useMutation';
import { endSession } from '../services/session';
import { Button, Dialog, Row } from './ui';

/** Sign out and account deletion, which are open to pending and rejected users too. */
export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);
  const requestAccountDeletion = useMutation('requestAccountDeletion');

  async function deleteAccount(): Promise<void> {
    await requestAccountDeletion({});
    await endSession('deletionPending');
  }

  return (
    <Row align="stretch">
      <Button
        fill
        variant="outline"
        label={t('account.signOut.label')}
        onPress={() => setOpenDialog('signOut')}
      />
      <Button
        fill
        variant="danger"
        label={t('account.delete.label')}
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog && (
        <Dialog
          title={t(`account.${openDialog}.title`)}
          message={t(`account.${openDialog}.message`)}
          onClose={() => setOpenDialog(null)}
          action={{
            label: t(`account.${openDialog}.label`),
            isDestructive: openDialog === 'delete',
            run: () => (openDialog === 'delete' ? deleteAccount() : endSession()),
          }}
        />
      )}
    </Row>
  );
}
