import { createHmac } from 'node:crypto';

export function hashSignInCode(code: string, salt: string): string {
  return createHmac('sha256', salt).update(code).digest('hex');
}
