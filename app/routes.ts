import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Lot } from '@ruisetu/domain/lot';
import type { MatchCriteria, SavedMatch } from '@ruisetu/domain/matching';

export type TabParams = {
  Board: undefined;
  MyTrades: undefined;
  Alerts: undefined;
};

export type StackParams = {
  Language: undefined;
  SignIn: undefined;
  Register: undefined;
  Pending: undefined;
  EditFirm: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  BoardFilters: undefined;
  LotDetail: { lotId: string; autoPlay?: boolean };
  /** Without params it opens a new lot. `isSampleOnly` skips the lot and quality steps. */
  LotForm: { lotId: string; isSampleOnly?: boolean } | undefined;
  /** `seenLot` may be a saved copy. With `negotiationId` it composes a counter-offer. */
  OfferComposer: { seenLot: Lot; negotiationId?: string };
  Thread: { negotiationId: string };
  MarketUpdate: { updateId: string };
  SavedMatches: undefined;
  /** A `SavedMatch` is edited; bare criteria start a new one. */
  MatchForm: { match: SavedMatch | MatchCriteria };
  Settings: undefined;
  AdminConsole: undefined;
  PendingUsers: undefined;
  SampleQueue: undefined;
  SampleReview: { lotId: string };
  MarketUpdateComposer: undefined;
  UserSearch: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
