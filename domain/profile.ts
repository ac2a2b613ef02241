import type { Language } from './language';

export const FIRM_TYPES = ['ginner', 'spinner', 'trader', 'broker'] as const;
export type FirmType = (typeof FIRM_TYPES)[number];

export type ProfileStatus = 'pending' | 'approved' | 'rejected' | 'suspended';

/** The part of an account that its owner's device may read. It has no identity field. */
export interface Profile {
  id: string;
  tradingId: string;
  firmType: FirmType;
  state: string;
  district: string;
  whatsappOptIn: boolean;
  language: Language;
  status: ProfileStatus;
  rejectReason: string | null;
  isAdmin: boolean;
  /** Incremented when the firm's details change. An admin's decision names the one reviewed. */
  revision: number;
  deletionRequestedAt: number | null;
  createdAt: number;
}

/** Stored where no client can read it. */
export interface Identity {
  firmName: string;
  contactPerson: string;
  phone: string;
  whatsapp: string;
  gst: string;
}

export interface Contact extends Identity {
  /** The firm that a broker acts for. */
  clientName: string | null;
}

export interface PendingUser {
  profile: Profile;
  identity: Identity;
  hasGstChecksumError: boolean;
  hasDuplicateGst: boolean;
}
