import type { MoneyText } from '../../utils/moneyText';
import { tidyText } from '../../utils/text';
import { optionalPercentProblem, percentAsTyped, typedPercent } from '../../utils/typedText';
import type { Terms } from '../costing/lineCosts';

/** Whose a card is, as typed. With no owner it is the seller's. */
export interface TermsValues {
  owner: string;
  ownerRate: string;
}

export const typedTerms = (terms: Terms | undefined, money: MoneyText): TermsValues => ({
  owner: terms?.owner ?? '',
  ownerRate: terms?.ownerRate === undefined ? '' : percentAsTyped(terms.ownerRate, money),
});

export function termsOf(values: TermsValues): Terms {
  const owner = tidyText(values.owner) || undefined;
  return {
    owner,
    ownerRate: owner === undefined ? undefined : (typedPercent(values.ownerRate) ?? 0),
  };
}

export function ownerRateProblem({ owner, ownerRate }: TermsValues): string | undefined {
  if (owner.trim() === '') return undefined;
  return ownerRate.trim() === ''
    ? 'Enter the part that the owner gets'
    : optionalPercentProblem(ownerRate);
}
