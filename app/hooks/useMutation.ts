import type {
  CallableInput,
  CallableOutput,
  MutationInput,
  MutationName,
} from '@ruisetu/domain/contract';
import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';

import { call } from '../services/call';

/**
 * Returns a function that calls `name` with a request id. Until a call succeeds, the same input
 * keeps the same id, so tapping again after a lost reply cannot act twice.
 */
export function useMutation<Name extends MutationName>(
  name: Name,
): (input: MutationInput<Name>) => Promise<CallableOutput<Name>> {
  const unconfirmed = useRef<{ serializedInput: string; requestId: string } | null>(null);

  return useCallback(
    async (input) => {
      const serializedInput = JSON.stringify(input);
      if (unconfirmed.current?.serializedInput !== serializedInput) {
        unconfirmed.current = { serializedInput, requestId: randomUUID() };
      }
      const { requestId } = unconfirmed.current;
      const output = await call(name, { ...input, requestId } as CallableInput<Name>);
      unconfirmed.current = null;
      return output;
    },
    [name],
  );
}
