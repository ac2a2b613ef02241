import { zodResolver } from '@hookform/resolvers/zod';
import { type ErrorCode, toDomainError } from '@ruisetu/domain/errors';
import { LIMITS } from '@ruisetu/domain/limits';
import { codeVerificationSchema } from '@ruisetu/domain/schemas/account';
import { SECOND_MS } from '@ruisetu/domain/time';
import { formatMobile } from '@ruisetu/domain/typedInput';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '../../components/FormFields';
import { Button, Card, Column, ErrorBanner, Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { call } from '../../services/call';
import { signInWithToken } from '../../services/session';

const FIELD_ERROR_CODES: ErrorCode[] = ['wrongCode', 'codeExpired', 'tooManyAttempts'];

interface CodeFormProps {
  phone: string;
  sentAt: number;
  onResend: () => Promise<void>;
  onChangeNumber: () => void;
}

export function CodeForm({ phone, sentAt, onResend, onChangeNumber }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const task = useTask();
  const secondsToResend =
    LIMITS.codeResendSeconds - Math.floor((useNow(SECOND_MS) - sentAt) / SECOND_MS);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { phone, code: '' },
  });

  async function verifyCode(code: string): Promise<void> {
    try {
      await signInWithToken((await call('verifySignInCode', { phone, code })).token);
    } catch (cause) {
      const error = toDomainError(cause);
      if (!FIELD_ERROR_CODES.includes(error.code)) throw error;
      setError('code', { message: error.code });
    }
  }
  const submitForm = handleSubmit(({ code }) => task.run(() => verifyCode(code)));

  return (
    <Card gap="md">
      <Column>
        <Text variant="title" role="heading">
          {t('signIn.codeTitle')}
        </Text>
        <Text color="textSecondary">{t('signIn.codeIntro', { phone: formatMobile(phone) })}</Text>
      </Column>
      <FormText
        control={control}
        name="code"
        label={t('signIn.code')}
        variant="price"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={task.error} />
      <Button label={t('signIn.verify')} isPending={task.isPending} onPress={submitForm} />
      <Row spread wrap>
        <Button variant="link" label={t('signIn.changeNumber')} onPress={onChangeNumber} />
        {secondsToResend > 0 ? (
          <Text color="textSecondary">{t('signIn.resendIn', { seconds: secondsToResend })}</Text>
        ) : (
          <Button variant="link" label={t('signIn.resend')} onPress={() => task.run(onResend)} />
        )}
      </Row>
    </Card>
  );
}
