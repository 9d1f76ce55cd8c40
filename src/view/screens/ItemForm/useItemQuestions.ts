import { useAsk } from '../../../design-system/components/Dialog';
import { useMoney } from '../../../hooks/useLedger';
import { costSentences } from '../../../shared/ledger/changes/consequences';
import {
  saveItem,
  shownBuyCents,
  type CountReason,
  type ItemInput,
} from '../../../shared/ledger/changes/stock/items';
import { paidFormerOwner, sameTerms } from '../../../shared/ledger/changes/stock/terms';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { useAppDispatch, useAppStore } from '../../../shared/redux/hooks';
import { preview } from '../../../shared/redux/ledger/recordThunks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { counted } from '../../../shared/utils/text';
import { reasonLabels } from '../../elements/records/stockText';

const CORRECT_PAST = 'Correct past sales';
const SAME_PERSON = 'Same person';

/** What saving an edited card must ask. Resolves with the answers filled in, or null to go back. */
export function useItemQuestions() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const ask = useAsk();
  const { show } = useMoney();
  const effectsOf = (input: ItemInput) =>
    dispatch(preview((ledger, moment) => saveItem(ledger, input, moment)));

  async function whyCounted(stock: Stock, input: ItemInput): Promise<CountReason | undefined> {
    const fewer = stock.left - input.left;
    const title = `Why ${input.left}, and not ${stock.left}?`;
    const ways: [CountReason, string][] = [];
    if (fewer > 0) {
      const { lossCents } = await effectsOf({ ...input, reason: 'lost' });
      const cost = stock.costUnknown
        ? 'The cost is not known'
        : `${show(lossCents)} comes off today’s profit`;
      ways.push(['lost', `${counted(fewer, 'card')} gone. ${cost}.`]);
    }
    const recount = { ...input, buyCents: shownBuyCents(stock), reason: 'recount' } as const;
    // Where a recount is refused, a loss is still on offer.
    const effects = await effectsOf(recount).catch((error: unknown) => {
      if (fewer < 0) throw error;
    });
    if (effects) {
      ways.push([
        'recount',
        ['The quantity was wrong.', ...costSentences(effects, show)].join(' '),
      ]);
    }
    const answer = await ask({
      title,
      message: [
        ...ways.map(([reason, meaning]) => `${reasonLabels[reason]}: ${meaning}`),
        ...(fewer < 0 ? ['If you bought them, use Bought more on the card’s page.'] : []),
        ...(fewer < 0 && stock.lost > 0
          ? ['If a lost one has turned up, undo that loss there.']
          : []),
      ].join('\n\n'),
      answers: ways.map(([reason]) => ({ label: reasonLabels[reason] })),
    });
    return ways.find(([reason]) => reasonLabels[reason] === answer)?.[0];
  }

  async function aboutPrice(stock: Stock, input: ItemInput): Promise<ItemInput | null> {
    const corrected = { ...input, correctPast: true };
    const retermed = !sameTerms(stock.item, input);
    const sentences = costSentences(await effectsOf(corrected), show);
    // A new owner at the same percentage moves no cost, and still moves a debt.
    const moved = retermed && stock.sold + stock.traded + stock.lost > 0;
    if (moved) {
      sentences.push(
        input.owner === undefined
          ? 'Nothing will be owed for the copies that have left.'
          : `The copies that have left will count as ${input.owner}’s.`,
      );
    }
    if (sentences.length === 0) return input;
    const message = sentences.join(' ');
    if (stock.item.dealId !== undefined || stock.costUnknown) {
      const sure = await ask({
        title: 'Correct the costs?',
        message,
        answers: [{ label: 'Correct' }],
      });
      return sure ? (retermed ? corrected : input) : null;
    }
    const answer = await ask({
      title: 'Correct past sales too?',
      message: `${message} Cards still in stock ${retermed ? 'take the new terms' : `cost ${show(input.buyCents ?? 0)}`} either way.`,
      answers: [{ label: 'Leave past sales', variant: 'outline' }, { label: CORRECT_PAST }],
    });
    return answer === null ? null : answer === CORRECT_PAST ? corrected : input;
  }

  async function aboutOwner({ item }: Stock, input: ItemInput): Promise<ItemInput | null> {
    const { owner, correctPast } = input;
    if (!correctPast || owner === undefined || sameTerms(item, input)) return input;
    const formerName = paidFormerOwner(selectLedger(store.getState()), item, owner);
    if (formerName === undefined) return input;
    const answer = await ask({
      title: `Is ${owner} the same person as ${formerName}?`,
      message: `You have paid ${formerName}. If this is only a new name, those payouts and all of ${formerName}’s cards move to ${owner}. If not, they stay with ${formerName}.`,
      answers: [{ label: 'Someone else', variant: 'outline' }, { label: SAME_PERSON }],
    });
    return answer === null ? null : answer === SAME_PERSON ? { ...input, formerName } : input;
  }

  return async (stock: Stock, typed: ItemInput): Promise<ItemInput | null> => {
    const recounted = typed.left !== stock.left;
    const input = recounted ? { ...typed, reason: await whyCounted(stock, typed) } : typed;
    if (recounted && !input.reason) return null;
    const repriced = input.buyCents !== null && input.buyCents !== shownBuyCents(stock);
    if (!repriced && sameTerms(stock.item, input)) return input;
    const priced = await aboutPrice(stock, input);
    return priced && aboutOwner(stock, priced);
  };
}
