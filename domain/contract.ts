import { z } from 'zod';

import { LANGUAGES } from './language';
import type { Contact, Identity, PendingUser, Profile } from './profile';
import {
  codeRequestSchema,
  codeVerificationSchema,
  firmSchema,
  userSearchSchema,
  userVerdictSchema,
} from './schemas/account';
import { idSchema, messageSchema, priceSchema, revisionSchema, textSchema } from './schemas/fields';
import { lotSchema, sampleMediaSchema, sampleVerdictSchema } from './schemas/lot';
import { offerSchema } from './schemas/offer';

/** `signedIn` admits any account that is not suspended, with or without a profile. */
export type AccessLevel = 'public' | 'signedIn' | 'approved' | 'admin';

interface CallableDefinition {
  access: AccessLevel;
  input: z.ZodObject;
  output: z.ZodType;
}

/** Every mutation carries a request id. A repeated id returns the first result. */
const mutationSchema = z.strictObject({ requestId: z.uuid() });
const lotMutationSchema = mutationSchema.extend({ lotId: idSchema });
const threadMutationSchema = mutationSchema.extend({ negotiationId: idSchema });
const moveSchema = threadMutationSchema.extend({ offerId: idSchema });
const emptySchema = z.strictObject({});

export const marketUpdateSchema = z.strictObject({ title: textSchema, body: messageSchema });

/** Types the server's handlers and the app's `call`. */
export const CONTRACT = {
  requestSignInCode: { access: 'public', input: codeRequestSchema, output: emptySchema },
  verifySignInCode: {
    access: 'public',
    input: codeVerificationSchema,
    output: z.object({ token: z.string() }),
  },
  saveFirm: {
    access: 'signedIn',
    input: mutationSchema.extend({ firm: firmSchema, language: z.enum(LANGUAGES) }),
    output: emptySchema,
  },
  getOwnFirm: { access: 'signedIn', input: emptySchema, output: z.custom<Identity>() },
  requestAccountDeletion: { access: 'signedIn', input: mutationSchema, output: emptySchema },

  saveLot: {
    access: 'approved',
    input: lotMutationSchema.extend({ lot: lotSchema }),
    output: z.object({ wasMasked: z.boolean() }),
  },
  setLotSample: {
    access: 'approved',
    input: lotMutationSchema.extend({ media: sampleMediaSchema.nullable() }),
    output: emptySchema,
  },
  publishLot: { access: 'approved', input: lotMutationSchema, output: emptySchema },
  changeLotPrice: {
    access: 'approved',
    input: lotMutationSchema.extend({ askingPrice: priceSchema }),
    output: emptySchema,
  },
  withdrawLot: { access: 'approved', input: lotMutationSchema, output: emptySchema },
  deleteLot: { access: 'approved', input: lotMutationSchema, output: emptySchema },

  submitOffer: {
    access: 'approved',
    input: lotMutationSchema.extend({ lotRevision: revisionSchema, offer: offerSchema }),
    output: z.object({ negotiationId: idSchema, offerId: idSchema }),
  },
  respondOffer: {
    access: 'approved',
    input: moveSchema.extend({
      response: z.discriminatedUnion('move', [
        z.strictObject({ move: z.literal('counter'), offer: offerSchema }),
        z.strictObject({ move: z.enum(['accept', 'decline', 'withdraw']) }),
      ]),
    }),
    output: z.object({ offerId: idSchema }),
  },
  acceptOffer: {
    access: 'approved',
    input: moveSchema,
    output: z.object({ dealCode: z.string() }),
  },
  sendMessage: {
    access: 'approved',
    input: threadMutationSchema.extend({ body: messageSchema }),
    output: z.object({ wasMasked: z.boolean() }),
  },
  markThreadRead: {
    access: 'approved',
    input: threadMutationSchema.extend({ sequence: z.int().positive() }),
    output: emptySchema,
  },
  getContact: {
    access: 'approved',
    input: z.strictObject({ negotiationId: idSchema }),
    // `contact` is null once the other party's account has been wiped.
    output: z.object({ contact: z.custom<Contact>().nullable() }),
  },

  listPendingUsers: {
    access: 'admin',
    input: emptySchema,
    output: z.object({ users: z.array(z.custom<PendingUser>()), totalCount: z.int() }),
  },
  reviewUser: {
    access: 'admin',
    input: mutationSchema.extend({
      userId: idSchema,
      revision: revisionSchema,
      verdict: userVerdictSchema,
    }),
    output: emptySchema,
  },
  findUser: { access: 'admin', input: userSearchSchema, output: z.custom<Profile>() },
  setUserSuspended: {
    access: 'admin',
    input: mutationSchema.extend({ userId: idSchema, isSuspended: z.boolean() }),
    output: emptySchema,
  },
  reviewSample: {
    access: 'admin',
    input: lotMutationSchema.extend({
      sampleRevision: revisionSchema,
      verdict: sampleVerdictSchema,
    }),
    output: emptySchema,
  },
  postMarketUpdate: {
    access: 'admin',
    input: mutationSchema.extend(marketUpdateSchema.shape),
    output: z.object({ updateId: idSchema }),
  },
} as const satisfies Record<string, CallableDefinition>;

type Contract = typeof CONTRACT;
export type CallableName = keyof Contract;
export type CallableInput<Name extends CallableName> = z.output<Contract[Name]['input']>;
export type CallableOutput<Name extends CallableName> = z.output<Contract[Name]['output']>;

export type CallableWithAccess<Access extends AccessLevel> = {
  [Name in CallableName]: Contract[Name]['access'] extends Access ? Name : never;
}[CallableName];

export type MutationName = {
  [Name in CallableName]: Contract[Name]['input']['shape'] extends { requestId: unknown }
    ? Name
    : never;
}[CallableName];
export type MutationInput<Name extends MutationName> = Omit<CallableInput<Name>, 'requestId'>;
