import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './ui';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before going back from a form with unsaved input. After saving, a form leaves with `popTo`
 * or `replace`, which pass without a question.
 */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  return (
    blockedAction && (
      <Dialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        closeLabel={t('common.keepEditing')}
        onClose={() => setBlockedAction(null)}
        action={{
          label: t('common.discard'),
          isDestructive: true,
          run: async () => navigation.dispatch(blockedAction),
        }}
      />
    )
  );
}
