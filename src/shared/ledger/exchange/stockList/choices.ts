import { bounds } from '../../../utils/bounds';
import type { DayKey } from '../../../utils/dates/days';
import { asTheyAre, pricer, type PriceChange, type PriceRule } from '../../changes/stock/prices';
import type { Method } from '../../model/records';
import { totalIsFor, type CostRule } from './costs';
import type { Intent, ListMatch } from './match';
import type { ListOutcome } from './outcome';
import type { ListReading } from './reading/readCards';
import { columnTitle, type StockList } from './reading/stockList';

/** What the seller says of a list, besides how it is to be read. */
export interface ImportChoices {
  intent?: Intent;
  /** The same list has been imported before, and all of it has been bought once more. */
  again?: boolean;
  costRule: CostRule;
  /** The percentage that goes to the list's owner, if it has one. */
  ownerRate?: number;
  /** Records a purchase's total paid as a buy-in. */
  buyIn?: { method: Method; dayKey: DayKey };
  priceRule?: PriceRule;
  updatePrices: boolean;
  recount: boolean;
}

/** What a list is taken for. A total paid for cards that are all new is a purchase. */
export function intentOf(
  { usual, update, repeated }: ListMatch,
  { intent, costRule }: ImportChoices,
) {
  const paidFor = usual && costRule.by === 'total' && update.heldCopies === 0 && !repeated;
  return intent ?? (paidFor ? 'purchase' : usual);
}

export function listOutcomeOf(match: ListMatch, choices: ImportChoices): ListOutcome {
  if (intentOf(match, choices) !== 'purchase') return match.update;
  return (choices.again && match.repeated?.again) || match.purchase;
}

/** Whether a list can be one buy-in: a whole purchase, of no more cards than a deal holds. */
export function canBeBuyIn(match: ListMatch, choices: ImportChoices): boolean {
  const outcome = listOutcomeOf(match, choices);
  const { copies } = outcome.fresh;
  return (
    intentOf(match, choices) === 'purchase' &&
    choices.costRule.by === 'total' &&
    totalIsFor(outcome) !== 'held' &&
    (!match.repeated || outcome === match.repeated.again) &&
    copies > 0 &&
    copies <= bounds.maxCards
  );
}

/** The sell prices that change, once the list's are made into stickers. */
export function priceChanges({ prices }: ListOutcome, rule = asTheyAre): PriceChange[] {
  const stickerOf = pricer(rule);
  const changes: PriceChange[] = [];
  prices.forEach(listed => {
    const to = stickerOf(listed[1]);
    if (to !== listed[0].sellCents) changes.push([listed[0].id, listed[0].sellCents, to]);
  });
  return changes;
}

export interface ReadList {
  list: StockList;
  reading: ListReading;
  match: ListMatch;
}

/** Why it is not yet known what a list would do, if it is not. */
export function intentProblem(match: ListMatch, choices: ImportChoices): string | undefined {
  const intent = intentOf(match, choices);
  if (!match.shared?.elsewhere) return intent ? undefined : 'Say what this list is';
  if (!intent) return 'Say whose list this is';
  return intent === 'update' && !match.shared.allHere
    ? 'Sync with your other device first'
    : undefined;
}

/** What has to be settled before a list can be imported, if anything. */
export function waitingFor({ list, reading, match }: ReadList, choices: ImportChoices) {
  const [question] = reading.questions;
  if (question) return `Say what “${columnTitle(list, question.column)}” holds`;
  if (reading.foreign) return 'The list’s amounts are in another currency';
  if (reading.doubtfulDate !== undefined) return 'Choose how the list’s dates are written';
  return intentProblem(match, choices);
}
