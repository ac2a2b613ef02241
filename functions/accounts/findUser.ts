import { DomainError } from '@ruisetu/domain/errors';

import type { ActionContext, ActionResult } from '../action';
import { collections } from '../database';

export async function findUser({ input }: ActionContext<'findUser'>): ActionResult<'findUser'> {
  const profiles = await collections.profiles.where('tradingId', '==', input.tradingId).get();
  const profile = profiles.docs[0]?.data();
  if (!profile) throw new DomainError('userNotFound');
  return profile;
}
