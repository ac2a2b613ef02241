import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../hooks/useProfile';
import { useTask } from '../hooks/useTask';
import { updatePreferences } from '../services/writes';
import { useIsOnline } from '../stores/networkStore';
import { Checkbox, ErrorBanner } from './ui';

/** The account's WhatsApp consent. A change is saved at once. */
export function WhatsAppOptIn(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const task = useTask();
  return (
    <>
      <Checkbox
        label={t('firm.whatsappOptIn')}
        hint={t('firm.whatsappOptInHint')}
        disabled={!isOnline || task.isPending}
        value={profile.whatsappOptIn}
        onChange={(whatsappOptIn) =>
          task.run(() => updatePreferences(profile.id, { whatsappOptIn }))
        }
      />
      <ErrorBanner error={task.error} />
    </>
  );
}
