import { zodResolver } from '@hookform/resolvers/zod';
import { userRejectionSchema, type UserVerdict } from '@ruisetu/domain/schemas/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '../../components/FormFields';
import { Dialog } from '../../components/ui';

interface UserRejectionDialogProps {
  firmName: string;
  onReject: (verdict: UserVerdict) => Promise<void>;
  onClose: () => void;
}

export function UserRejectionDialog({
  firmName,
  onReject,
  onClose,
}: UserRejectionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(userRejectionSchema),
    defaultValues: { decision: 'reject' as const, reason: '' },
  });
  return (
    <Dialog
      title={t('admin.users.rejectTitle')}
      message={firmName}
      onClose={onClose}
      action={{ label: t('admin.reject'), isDestructive: true, run: handleSubmit(onReject) }}
    >
      <FormText
        control={control}
        name="reason"
        label={t('admin.reason')}
        hint={t('admin.users.reasonHint')}
        multiline
      />
    </Dialog>
  );
}
