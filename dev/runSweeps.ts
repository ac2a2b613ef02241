import { wipeDeletedAccounts } from '../functions/accounts/wipeDeletedAccounts';
import { expireOffers } from '../functions/negotiations/expireOffers';

/** Runs the scheduled functions once. The emulator never fires a schedule. */
export async function runSweeps(): Promise<void> {
  await expireOffers(Date.now());
  await wipeDeletedAccounts(Date.now());
}
