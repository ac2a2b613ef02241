import { zodResolver } from '@hookform/resolvers/zod';
import { SAMPLE_REJECTION_REASONS } from '@ruisetu/domain/sample';
import { sampleRejectionSchema, type SampleVerdict } from '@ruisetu/domain/schemas/lot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice, FormText } from '../../components/FormFields';
import { Dialog } from '../../components/ui';

interface SampleRejectionDialogProps {
  onReject: (verdict: SampleVerdict) => Promise<void>;
  onClose: () => void;
}

export function SampleRejectionDialog({
  onReject,
  onClose,
}: SampleRejectionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sampleRejectionSchema),
    defaultValues: { decision: 'reject', note: '' },
  });
  return (
    <Dialog
      title={t('admin.samples.rejectTitle')}
      onClose={onClose}
      action={{ label: t('admin.reject'), isDestructive: true, run: handleSubmit(onReject) }}
    >
      <FormChoice
        control={control}
        name="reason"
        label={t('admin.reason')}
        options={SAMPLE_REJECTION_REASONS}
        getLabel={(reason) => t(`sample.rejectionReasons.${reason}`)}
      />
      <FormText
        control={control}
        name="note"
        label={t('admin.samples.note')}
        placeholder={t('common.optional')}
        multiline
      />
    </Dialog>
  );
}
