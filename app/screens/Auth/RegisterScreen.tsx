import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '../../components/ui';
import { endSession } from '../../services/session';
import { AuthLayout } from './AuthLayout';
import { FirmForm } from './FirmForm';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthLayout>
      <Card gap="md">
        <Text variant="title" role="heading">
          {t('firm.registerTitle')}
        </Text>
        <FirmForm />
      </Card>
      <Button variant="link" label={t('signIn.changeNumber')} onPress={endSession} />
    </AuthLayout>
  );
}
