import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveDocument } from '../hooks/useLiveDocument';
import { EmptyState, Header, PendingState, Screen } from './ui';

interface DocumentFallbackProps {
  title: string;
  document: LiveDocument<unknown>;
  missingMessage: string;
}

/** The screen shown while its document is loading, has failed to load, or no longer exists. */
export function DocumentFallback({
  title,
  document,
  missingMessage,
}: DocumentFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} />}>
      {document.data === null ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={missingMessage}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      ) : (
        <PendingState hasError={document.hasError} />
      )}
    </Screen>
  );
}
