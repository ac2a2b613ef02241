import type { FieldIssue } from '../errors';
import type { Commission, Side } from '../offer';
import type { Brokerage } from '../schemas/fields';
import { formatNumberField, parseNumberField } from './fieldText';

const USUAL_COMMISSION_PCT = 0.5;

export interface BrokerageFormValues {
  isEnabled: boolean;
  clientName: string;
  pct: string;
  payer: Side;
}

export function createBrokerageValues(
  commission: Commission | null,
  side: Side,
): BrokerageFormValues {
  return {
    isEnabled: commission !== null,
    clientName: '',
    pct: formatNumberField(commission?.pct ?? USUAL_COMMISSION_PCT),
    payer: commission?.payer ?? side,
  };
}

export function convertBrokerageValues({
  isEnabled,
  clientName,
  pct,
  payer,
}: BrokerageFormValues): unknown {
  return isEnabled ? { clientName, pct: parseNumberField(pct), payer } : null;
}

/** A blank client keeps the stored one, which exists only alongside a stored commission. */
export function findBrokerageIssues(
  brokerage: Brokerage | null,
  storedCommission: Commission | null,
): FieldIssue[] {
  const isClientMissing = brokerage?.clientName === '' && storedCommission === null;
  return isClientMissing ? [{ field: 'brokerage.clientName', code: 'clientRequired' }] : [];
}
