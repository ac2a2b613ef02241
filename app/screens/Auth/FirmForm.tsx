import { zodResolver } from '@hookform/resolvers/zod';
import { STATES } from '@ruisetu/domain/catalogues/states';
import { FIRM_TYPES, type Identity, type Profile } from '@ruisetu/domain/profile';
import { type FirmInput, firmSchema } from '@ruisetu/domain/schemas/account';
import {
  formatNationalMobile,
  hasValidGstinChecksum,
  parseGstin,
} from '@ruisetu/domain/typedInput';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '../../components/DiscardGuard';
import {
  FormCheckbox,
  FormChoice,
  FormErrorHint,
  FormPicker,
  FormText,
} from '../../components/FormFields';
import { Banner, Button, ErrorBanner } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useTask } from '../../hooks/useTask';
import { useSessionStore } from '../../stores/sessionStore';

interface FirmFormProps {
  /** Absent on first registration. */
  stored?: Profile & Identity;
  onSaved?: () => void;
}

export function FirmForm({ stored, onSaved }: FirmFormProps): ReactElement {
  const { t } = useTranslation();
  const task = useTask();
  const saveFirm = useMutation('saveFirm');
  const language = useSessionStore((state) => state.language ?? 'en');
  const signInPhone = useSessionStore((state) => state.signInPhone);
  const { control, handleSubmit, formState } = useForm<FirmInput>({
    resolver: zodResolver(firmSchema),
    defaultValues: {
      firmName: stored?.firmName ?? '',
      firmType: stored?.firmType,
      gst: stored?.gst ?? '',
      state: stored?.state ?? '',
      district: stored?.district ?? '',
      contactPerson: stored?.contactPerson ?? '',
      whatsapp: formatNationalMobile(stored?.whatsapp ?? signInPhone),
      whatsappOptIn: stored?.whatsappOptIn ?? false,
    },
  });

  const isApproved = stored?.status === 'approved';
  const lockedProps = isApproved ? { readOnly: true, hint: t('firm.locked') } : {};
  const gstin = parseGstin(useWatch({ control, name: 'gst' }));
  const hasGstTypo = !isApproved && gstin !== null && !hasValidGstinChecksum(gstin);
  const submitForm = handleSubmit((firm) =>
    task.run(() => saveFirm({ firm, language }).then(onSaved)),
  );

  return (
    <>
      <FormText
        control={control}
        name="firmName"
        label={t('firm.name')}
        autoCapitalize="words"
        {...lockedProps}
      />
      <FormChoice
        control={control}
        name="firmType"
        label={t('firm.type')}
        options={FIRM_TYPES}
        getLabel={(type) => t(`firm.types.${type}`)}
      />
      <FormText
        control={control}
        name="gst"
        label={t('firm.gst')}
        warning={hasGstTypo ? t('firm.gstTypo') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        {...lockedProps}
      />
      <FormPicker control={control} name="state" label={t('firm.state')} catalogue={STATES} />
      <FormText
        control={control}
        name="district"
        label={t('firm.district')}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="contactPerson"
        label={t('firm.contactPerson')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormText
        control={control}
        name="whatsapp"
        label={t('firm.whatsapp')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
      />
      <FormCheckbox
        control={control}
        name="whatsappOptIn"
        label={t('firm.whatsappOptIn')}
        hint={t('firm.whatsappOptInHint')}
      />
      {!isApproved && (
        <Banner tone="neutral" icon="lock-closed-outline" message={t('firm.privacyNotice')} />
      )}
      <FormErrorHint control={control} />
      <ErrorBanner error={task.error} />
      <Button
        label={t(isApproved ? 'common.save' : 'firm.submit')}
        isPending={task.isPending}
        onPress={submitForm}
      />
      <DiscardGuard isDirty={formState.isDirty} />
    </>
  );
}
