import type { CallableWithAccess } from '@ruisetu/domain/contract';

import { findUser } from './accounts/findUser';
import { getOwnFirm } from './accounts/getOwnFirm';
import { listPendingUsers } from './accounts/listPendingUsers';
import { requestAccountDeletion } from './accounts/requestAccountDeletion';
import { requestSignInCode } from './accounts/requestSignInCode';
import { reviewUser } from './accounts/reviewUser';
import { saveFirm } from './accounts/saveFirm';
import { setUserSuspended } from './accounts/setUserSuspended';
import { verifySignInCode } from './accounts/verifySignInCode';
import type { ActionContext, ActionResult, PublicContext, PublicResult } from './action';
import { postMarketUpdate } from './alerts/postMarketUpdate';
import { changeLotPrice } from './lots/changeLotPrice';
import { deleteLot } from './lots/deleteLot';
import { publishLot } from './lots/publishLot';
import { reviewSample } from './lots/reviewSample';
import { saveLot } from './lots/saveLot';
import { setLotSample } from './lots/setLotSample';
import { withdrawLot } from './lots/withdrawLot';
import { acceptOffer } from './negotiations/acceptOffer';
import { getContact } from './negotiations/getContact';
import { markThreadRead } from './negotiations/markThreadRead';
import { respondOffer } from './negotiations/respondOffer';
import { sendMessage } from './negotiations/sendMessage';
import { submitOffer } from './negotiations/submitOffer';

export type PublicName = CallableWithAccess<'public'>;
export type AuthenticatedName = CallableWithAccess<'signedIn' | 'approved' | 'admin'>;

export const PUBLIC_ACTIONS: {
  [Name in PublicName]: (context: PublicContext<Name>) => PublicResult<Name>;
} = { requestSignInCode, verifySignInCode };

export const AUTHENTICATED_ACTIONS: {
  [Name in AuthenticatedName]: (context: ActionContext<Name>) => ActionResult<Name>;
} = {
  saveFirm,
  getOwnFirm,
  requestAccountDeletion,
  saveLot,
  setLotSample,
  publishLot,
  changeLotPrice,
  withdrawLot,
  deleteLot,
  submitOffer,
  respondOffer,
  acceptOffer,
  sendMessage,
  markThreadRead,
  getContact,
  listPendingUsers,
  reviewUser,
  findUser,
  setUserSuspended,
  reviewSample,
  postMarketUpdate,
};
