import { LOOPBACK, type Ports, PROJECT_ID } from '../addresses';
import { waitForJobs } from './waitForJobs';

/** Also ends the listeners of closed pages, which the emulator would otherwise keep serving. */
export async function clearDatabase(ports: Ports): Promise<void> {
  await waitForJobs();
  const url = `http://${LOOPBACK}:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing the database failed with HTTP ${response.status}`);
}
