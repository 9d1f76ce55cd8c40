import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Point } from '../design-system/components/TapShield';
import type { Limited } from '../shared/ledger/changes/limits';
import type { Kind, TransactionRef } from '../shared/ledger/model/records';
import type { DayKey } from '../shared/utils/days';

export type TabRoutes = Record<'Sell' | 'History' | 'Inventory' | 'Analytics' | 'More', undefined>;

/** On a form that was left open at the last launch: the values that it held. */
interface Restorable {
  restored?: object;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** A new record, or `edit`. `forDay` adds one to a past day; `itemId` starts with a card linked. */
  Entry: Restorable & {
    kind: Kind;
    edit?: TransactionRef;
    forDay?: DayKey;
    itemId?: string;
    tappedAt?: Point;
  };
  Record: TransactionRef;
  Item: { id: string };
  ItemForm: Restorable & { id?: string };
  DealCards: Restorable & { deal: TransactionRef };
  Calendar: undefined;
  DailyCosts: { dayKey?: DayKey };
  CostForm: Restorable & { dayKey: DayKey; id?: string };
  NeedsCost: { from: DayKey; to: DayKey };
  Untracked: { from: DayKey; to: DayKey };
  ImportCards: undefined;
  CashBox: { dayKey: DayKey };
  Shows: undefined;
  Show: { id: string };
  ShowForm: Restorable & { id?: string; dayKey?: DayKey };
  Refund: Restorable & { order: TransactionRef };
  PhotoWall: undefined;
  /** One record's photos, or all of them when there is no `ownerId`. */
  PhotoViewer: { photoId: string; ownerId?: string };
  Sync: undefined;
  CardDatabase: undefined;
  Paywall: { reason?: Limited | 'analytics' };
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export const useAppNavigation = () => useNavigation<StackNavigationProp<StackRoutes>>();
