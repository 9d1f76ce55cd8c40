import { useAsk } from '../../../design-system/components/Dialog';
import { useMoney } from '../../../hooks/useLedger';
import { costSentences } from '../../../shared/ledger/changes/consequences';
import {
  saveItem,
  shownBuyCents,
  type CountReason,
  type ItemInput,
} from '../../../shared/ledger/changes/items';
import type { Stock } from '../../../shared/ledger/costing/stock';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { preview } from '../../../shared/redux/ledger/recordThunks';
import { counted } from '../../../shared/utils/text';
import { reasonLabels } from '../../elements/records/stockText';

const CORRECT_PAST = 'Correct past sales';

/** What saving an edited card must ask. Resolves with the answers filled in, or null to go back. */
export function useItemQuestions() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const { show } = useMoney();
  const effectsOf = (input: ItemInput) =>
    dispatch(preview((ledger, moment) => saveItem(ledger, input, moment)));

  async function whyCounted(stock: Stock, input: ItemInput): Promise<CountReason | undefined> {
    const countOnly = { ...input, buyCents: shownBuyCents(stock) };
    const more = input.left - stock.left;
    const fromDeal = stock.item.dealId !== undefined;
    if (stock.dealDeleted) return 'bought';
    const recount = costSentences(await effectsOf({ ...countOnly, reason: 'recount' }), show);
    const reason = more > 0 ? 'bought' : 'lost';
    const price = input.buyCents === null ? '' : ` at ${show(input.buyCents)} each`;
    const { lossCents } = await effectsOf({ ...(more > 0 ? countOnly : input), reason });
    const meaning =
      more > 0
        ? `${more} more${price}${fromDeal ? ', as a new batch outside the deal' : ''}.`
        : `${counted(-more, 'card')} gone. ${show(lossCents)} comes off today’s profit.`;
    const answer = await ask({
      title: `Why ${input.left}, and not ${stock.left}?`,
      message: [
        `${reasonLabels[reason]}: ${meaning}`,
        `${reasonLabels.recount}: ${['The quantity was wrong.', ...recount].join(' ')}`,
      ].join('\n\n'),
      answers: [{ label: reasonLabels[reason] }, { label: reasonLabels.recount }],
    });
    return answer === null ? undefined : answer === reasonLabels.recount ? 'recount' : reason;
  }

  async function aboutPrice(stock: Stock, input: ItemInput): Promise<ItemInput | null> {
    const corrected = { ...input, correctPast: true };
    const sentences = costSentences(await effectsOf(corrected), show);
    if (sentences.length === 0) return input;
    const message = sentences.join(' ');
    if (stock.item.dealId !== undefined || stock.costUnknown) {
      const sure = await ask({
        title: 'Correct the costs?',
        message,
        answers: [{ label: 'Correct' }],
      });
      return sure ? input : null;
    }
    const answer = await ask({
      title: 'Correct past sales too?',
      message: `${message} Cards still in stock cost ${show(input.buyCents ?? 0)} either way.`,
      answers: [{ label: 'Leave past sales', variant: 'outline' }, { label: CORRECT_PAST }],
    });
    return answer === null ? null : answer === CORRECT_PAST ? corrected : input;
  }

  return async (stock: Stock, typed: ItemInput): Promise<ItemInput | null> => {
    const recounted = typed.left !== stock.left;
    const input = recounted ? { ...typed, reason: await whyCounted(stock, typed) } : typed;
    if (recounted && !input.reason) return null;
    const repriced = input.buyCents !== null && input.buyCents !== shownBuyCents(stock);
    return repriced ? aboutPrice(stock, input) : input;
  };
}
