import { type DomainError, toDomainError } from '@ruisetu/domain/errors';
import { useCallback, useRef, useState } from 'react';

import { logFailure } from '../services/logFailure';

export interface Task {
  /** Runs `operation` unless one is already running, and stores its error instead of rejecting. */
  run: (operation: () => Promise<unknown>) => Promise<void>;
  isPending: boolean;
  error: DomainError | null;
  clearError: () => void;
}

/** Tracks a user's asynchronous action. */
export function useTask(): Task {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<DomainError | null>(null);
  // State updates are batched, so a double tap would pass a check of `isPending`.
  const isRunning = useRef(false);

  const run = useCallback(async (operation: () => Promise<unknown>): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await operation();
    } catch (cause) {
      const domainError = toDomainError(cause);
      if (domainError.code === 'unexpected') logFailure('A user action')(cause);
      setError(domainError);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }, []);

  return { run, isPending, error, clearError: () => setError(null) };
}
