import { Column, Pill, Row, Text } from '@ruisetu/app/components/ui';
import { useTask } from '@ruisetu/app/hooks/useTask';
import { logFailure } from '@ruisetu/app/services/logFailure';
import { useSessionStore } from '@ruisetu/app/stores/sessionStore';
import { colors, spacing } from '@ruisetu/app/theme';
import { en } from '@ruisetu/domain/locales/en';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { DEMO_ACCOUNTS } from '../demo/accounts';
import type { OutboxEntry } from '../standIns/outboxRoutes';
import { fetchSmsOutbox, signInAsDemoAccount } from './demoSignIn';

const POLL_INTERVAL_MS = 1000;
const COLLAPSED_ACCOUNT_COUNT = 4;

function LatestSms(): ReactElement {
  const [sms, setSms] = useState<OutboxEntry>();
  useEffect(() => {
    const timer = setInterval(() => {
      fetchSmsOutbox().then(([latest]) => setSms(latest), logFailure('Reading the SMS outbox'));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="caption" selectable>
      {sms ? `SMS to ${sms.to}: ${sms.text}` : 'Each SMS appears here.'}
    </Text>
  );
}

/** The test logins and the SMS outbox, shown below the sign-in screen. */
export function DemoPanel(): ReactElement | null {
  const isVisible = useSessionStore(
    ({ phase, language }) => phase === 'signedOut' && language !== null,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const task = useTask();
  if (!isVisible) return null;

  const accounts = Object.values(DEMO_ACCOUNTS).slice(
    0,
    isExpanded ? undefined : COLLAPSED_ACCOUNT_COUNT,
  );
  return (
    <Column gap="sm" style={styles.panel}>
      <Text variant="label">{task.isPending ? 'Signing in…' : 'Demo logins'}</Text>
      <Row wrap gap="xs" style={styles.accounts}>
        {accounts.map(({ label, phone }) => (
          <Pill
            key={phone}
            label={label}
            onPress={() => task.run(() => signInAsDemoAccount(phone))}
          />
        ))}
        {!isExpanded && <Pill label="More" onPress={() => setIsExpanded(true)} />}
      </Row>
      {task.error && <Text color="danger">{en.errors[task.error.code]}</Text>}
      <LatestSms />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    padding: spacing.gutter,
    paddingBottom: spacing.gutter + (initialWindowMetrics?.insets.bottom ?? 0),
    borderTopWidth: 1,
    borderTopColor: colors.gold,
    backgroundColor: colors.goldTint,
  },
  accounts: { justifyContent: 'center' },
});
