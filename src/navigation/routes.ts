import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Limited } from '../shared/ledger/changes/limits';
import type { CashMove, TransactionRef } from '../shared/ledger/model/records';
import type { Amount } from '../shared/ledger/reports/figureLabels';
import type { Period } from '../shared/ledger/reports/periods';
import type { DayKey } from '../shared/utils/dates/days';

export type TabRoutes = Record<'Sell' | 'History' | 'Inventory' | 'Analytics' | 'More', undefined>;

/** On a form that was left open at the last launch: the values that it held. */
interface Restorable {
  restored?: object;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Record: TransactionRef;
  Item: { id: string };
  /** A new card, or `id` to edit one. `after` is the card that was saved just before. */
  ItemForm: Restorable & { id?: string; after?: string };
  BuyMore: Restorable & { id: string };
  AddCost: Restorable & { id: string };
  Losses: { from: DayKey; to: DayKey };
  Calendar: { dayKey?: DayKey } | undefined;
  /** `fromBox` when it is opened from the cash box, whose costs were paid from there. */
  DailyCosts: { dayKey?: DayKey; fromBox?: boolean };
  CostForm: Restorable & { dayKey: DayKey; id?: string; fromBox?: boolean; showId?: string };
  CashMoveForm: Restorable & { dayKey: DayKey; id?: string; kind: CashMove['kind'] };
  Rates: Restorable | undefined;
  Owed: undefined;
  Owner: { owner: string };
  PayoutForm: Restorable & { dayKey: DayKey; id?: string; owner: string; dueCents?: number };
  /** The records behind a figure. */
  Behind: { figure: Amount; period: Period };
  NeedsCost: { from: DayKey; to: DayKey };
  Untracked: { from: DayKey; to: DayKey };
  ImportCards: undefined;
  CashBox: { dayKey: DayKey };
  Shows: { dayKey?: DayKey } | undefined;
  Show: { id: string };
  ShowForm: Restorable & { id?: string; dayKey?: DayKey };
  Refund: Restorable & { order: TransactionRef };
  /** `id` is the deal's. */
  NameCards: Restorable & { id: string };
  PhotoWall: undefined;
  /** One record's photos, or all of them when there is no `ownerId`. */
  PhotoViewer: {
    photoId: string;
    ownerId?: string;
    /** Opened from another record's page, so the owner is not underneath. */
    borrowed?: boolean;
  };
  Sync: undefined;
  CardDatabase: undefined;
  /** `saved` confirms what the same tap stored before it met the limit. */
  Paywall: { reason?: Limited | 'analytics'; wanted?: number; saved?: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export const useAppNavigation = () => useNavigation<StackNavigationProp<StackRoutes>>();
