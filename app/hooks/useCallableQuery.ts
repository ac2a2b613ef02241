import { useIsFocused } from '@react-navigation/native';
import type { CallableInput, CallableOutput } from '@ruisetu/domain/contract';
import { type DomainError, toDomainError } from '@ruisetu/domain/errors';
import { useEffect, useState } from 'react';

import { call } from '../services/call';
import { useIsOnline } from '../stores/networkStore';

type QueryName = 'getOwnFirm' | 'getContact' | 'listPendingUsers';

export interface CallableQuery<Data> {
  data: Data | undefined;
  error: DomainError | null;
  reload: () => void;
}

/**
 * Calls a read-only function when the screen gains focus or the network returns. These results
 * hold identities, so they live in component state and are never saved.
 */
export function useCallableQuery<Name extends QueryName>(
  name: Name,
  input: CallableInput<Name>,
): CallableQuery<CallableOutput<Name>> {
  const serializedInput = JSON.stringify(input);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [data, setData] = useState<CallableOutput<Name>>();
  const [error, setError] = useState<DomainError | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    call(name, JSON.parse(serializedInput) as CallableInput<Name>).then(
      (output) => {
        if (!isCurrent) return;
        setData(output);
        setError(null);
      },
      (cause: unknown) => {
        if (isCurrent) setError(toDomainError(cause));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [name, serializedInput, isFocused, isOnline, reloadCount]);

  function reload(): void {
    setError(null);
    setReloadCount((count) => count + 1);
  }

  return { data, error, reload };
}
