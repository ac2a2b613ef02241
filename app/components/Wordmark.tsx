import type { ReactElement } from 'react';

import { Text } from './ui';

export function Wordmark({ isOnPrimary = false }: { isOnPrimary?: boolean }): ReactElement {
  return (
    <Text variant="brand" role="heading" color={isOnPrimary ? 'onDark' : 'text'}>
      Rui
      <Text variant="brand" color={isOnPrimary ? 'goldOnPrimary' : 'primary'}>
        Setu
      </Text>
    </Text>
  );
}
