import { formatTime } from '@ruisetu/domain/text/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountActions } from '../../components/AccountActions';
import { LanguageChoice } from '../../components/LanguageChoice';
import { StateChip } from '../../components/StatusChips';
import { TradingIdTag } from '../../components/TradingIdTag';
import { Banner, Button, Card, ErrorBanner, Row, Text } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../routes';
import { refreshProfile } from '../../services/session';
import { AuthLayout } from './AuthLayout';

export function PendingScreen({ navigation }: ScreenProps<'Pending'>): ReactElement {
  const { t } = useTranslation();
  const { id, status, tradingId, rejectReason } = useProfile();
  const task = useTask();
  const [checkedAt, setCheckedAt] = useState<number | null>(null);
  const state = status === 'rejected' ? 'rejected' : 'waiting';

  async function refreshStatus(): Promise<void> {
    await refreshProfile(id);
    setCheckedAt(Date.now());
  }

  return (
    <AuthLayout>
      <Card>
        <Row spread>
          <StateChip status={status} />
          <TradingIdTag tradingId={tradingId} />
        </Row>
        <Text variant="title" role="heading">
          {t(`pending.${state}.title`)}
        </Text>
        <Text color="textSecondary">{t(`pending.${state}.message`)}</Text>
        {rejectReason !== null && <Banner tone="danger" message={rejectReason} />}
        <ErrorBanner error={task.error} />
        <Button
          variant={state === 'rejected' ? 'outline' : 'primary'}
          icon="refresh"
          label={t('pending.refresh')}
          isPending={task.isPending}
          onPress={() => task.run(refreshStatus)}
        />
        {checkedAt !== null && (
          <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
            {t('pending.checkedAt', { time: formatTime(t, checkedAt) })}
          </Text>
        )}
        <Button
          variant={state === 'rejected' ? 'primary' : 'link'}
          label={t(`pending.${state}.edit`)}
          onPress={() => navigation.navigate('EditFirm')}
        />
      </Card>
      <Card>
        <LanguageChoice />
      </Card>
      <AccountActions />
    </AuthLayout>
  );
}
