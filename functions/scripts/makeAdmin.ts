import { grantAdmin } from '../accounts/grantAdmin';

// Runs on the operator's machine with Application Default Credentials. It is not deployed.
async function main(): Promise<void> {
  const mobile = process.argv.slice(2).join(' ');
  if (mobile === '' || !process.env.GOOGLE_CLOUD_PROJECT) {
    throw new Error('Usage: GOOGLE_CLOUD_PROJECT=<project-id> npm run make-admin -- <mobile>');
  }
  console.log(`${await grantAdmin(mobile)} is now an approved admin.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
