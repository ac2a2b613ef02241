import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@ruisetu/domain/schemas/account';
import { formatNationalMobile } from '@ruisetu/domain/typedInput';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '../../components/FormFields';
import { Button, Card, Column, ErrorBanner, Text } from '../../components/ui';
import { useTask } from '../../hooks/useTask';

const resolver = zodResolver(codeRequestSchema.pick({ phone: true }));

interface PhoneFormProps {
  initialPhone: string;
  onSubmit: (phone: string) => Promise<void>;
}

export function PhoneForm({ initialPhone, onSubmit }: PhoneFormProps): ReactElement {
  const { t } = useTranslation();
  const task = useTask();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { phone: formatNationalMobile(initialPhone) },
  });
  const submitForm = handleSubmit(({ phone }) => task.run(() => onSubmit(phone)));

  return (
    <Card gap="md">
      <Column>
        <Text variant="title" role="heading">
          {t('signIn.title')}
        </Text>
        <Text color="textSecondary">{t('signIn.intro')}</Text>
      </Column>
      <FormText
        control={control}
        name="phone"
        label={t('signIn.mobile')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={task.error} />
      <Button
        label={t(task.error?.code === 'unreachable' ? 'common.retry' : 'signIn.sendCode')}
        isPending={task.isPending}
        onPress={submitForm}
      />
    </Card>
  );
}
