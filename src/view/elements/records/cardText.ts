import type { Identity } from '../../../shared/ledger/exchange/stockList/identity';
import { graders } from '../../../shared/utils/graders';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { tidyText } from '../../../shared/utils/text';

const GRADE = new RegExp(`\\b(?:${graders.join('|')}) ?(?:10|[1-9])(?:[.,][05])?(?![\\d/])`, 'i');

/** Ace and Tag are also words in cards' names. */
const gradeInName = (name: string) => GRADE.exec(name.replace(/\b(?:ace|tag)\b/gi, ''))?.[0];

/** A graded card's grade, such as "PSA 9", and any other card's condition. */
export const gradeText = ({ name, variant = '', condition }: Omit<Identity, 'setName'>) =>
  GRADE.exec(variant)?.[0] ?? gradeInName(name) ?? condition;

/** What else tells a card from others of its name: "Holofoil · #4 · Base Set". The set, being longest, is last. */
export function cardDetails({
  variant = '',
  number,
  setName,
}: Omit<Identity, 'name' | 'condition'>) {
  const ungraded = GRADE.test(variant)
    ? variant.replace(GRADE, '').split(',').map(tidyText).filter(Boolean).join(', ')
    : variant;
  return [ungraded, number && `#${number}`, setName].filter(Boolean).join(' · ');
}

export const priceText = (cents: number, money: MoneyText) =>
  cents === 0 ? 'No price' : money.show(cents);
