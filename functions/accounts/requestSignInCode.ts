import { randomInt, randomUUID } from 'node:crypto';

import { DomainError } from '@ruisetu/domain/errors';
import { LIMITS } from '@ruisetu/domain/limits';
import { DAY_MS, getIndiaDate, HOUR_MS, MINUTE_MS, SECOND_MS } from '@ruisetu/domain/time';

import type { PublicContext, PublicResult } from '../action';
import { collections, readOptional, runTransaction } from '../database';
import { sendOnce } from '../senders/sendOnce';
import { translator } from '../senders/translator';
import { hashSignInCode } from './hashSignInCode';

type Context = PublicContext<'requestSignInCode'>;

const SMS_TEMPLATE = 'sign_in_code';

/** Applies the send limits, then stores the hash of `code` in place of any earlier code. */
function storeCode({ input, now, dependencies }: Context, code: string): Promise<void> {
  const codeReference = collections.signInCodes.doc(input.phone);
  const quotaReference = collections.signInQuotas.doc(getIndiaDate(now));

  return runTransaction(async (transaction) => {
    const [previous, quota] = await Promise.all([
      readOptional(transaction, codeReference),
      readOptional(transaction, quotaReference),
    ]);
    const sentAt = previous?.sentAt.filter((instant) => instant > now - HOUR_MS) ?? [];
    const sendCount = quota?.sendCount ?? 0;
    if (sentAt.some((instant) => now - instant < LIMITS.codeResendSeconds * SECOND_MS)) {
      throw new DomainError('resendTooSoon');
    }
    if (sentAt.length >= LIMITS.maxCodeSendsPerHour) throw new DomainError('tooManyCodes');
    if (sendCount >= dependencies.dailyCodeLimit) throw new DomainError('dailyCodeLimit');

    const salt = randomUUID();
    transaction.set(quotaReference, { sendCount: sendCount + 1 });
    transaction.set(codeReference, {
      codeHash: hashSignInCode(code, salt),
      salt,
      expiresAt: now + LIMITS.codeLifetimeMinutes * MINUTE_MS,
      failedAttemptCount: 0,
      sentAt: [...sentAt, now],
      deleteAt: new Date(now + DAY_MS),
    });
  });
}

/** Never reads the phone index, so known and unknown numbers get the same reply. */
export async function requestSignInCode(context: Context): PublicResult<'requestSignInCode'> {
  const { phone: to, language } = context.input;
  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
  await storeCode(context, code);

  const idempotencyKey = randomUUID();
  const text = translator.getFixedT(language)('signIn.smsText', { code });
  const status = await sendOnce(
    idempotencyKey,
    { channel: 'sms', userId: null, to, template: SMS_TEMPLATE },
    () =>
      context.dependencies.sendSms({
        to,
        template: SMS_TEMPLATE,
        language,
        params: [code],
        text,
        idempotencyKey,
      }),
  );
  if (status === 'failed') throw new DomainError('smsFailed');
  return {};
}
