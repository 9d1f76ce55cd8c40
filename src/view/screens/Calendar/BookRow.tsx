import compact from 'lodash-es/compact';
import isEqual from 'lodash-es/isEqual';
import sumBy from 'lodash-es/sumBy';
import Banknote from 'lucide-react-native/icons/banknote';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Layers from 'lucide-react-native/icons/layers';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { IconDisc, type Glyph } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import type { Tone } from '../../../design-system/tokens/colors';
import { useDelete } from '../../../hooks/useDelete';
import { useMoney } from '../../../hooks/useLedger';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { HIDDEN, useProfitHidden } from '../../../hooks/useProfitHidden';
import { movementOf } from '../../../shared/ledger/costing/bookEntries';
import type { DatedRecord } from '../../../shared/ledger/model/lists';
import {
  methodLabels,
  type StockChange,
  type StoredRecord,
} from '../../../shared/ledger/model/records';
import { nounOf } from '../../../shared/ledger/reports/dayBook';
import { wordsOf } from '../../../shared/ledger/reports/recordWords';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { counted } from '../../../shared/utils/text';
import { RefundRow } from '../../elements/records/RefundRow';
import { TransactionRow } from '../../elements/records/TransactionRow';
import { CostRow } from '../DailyCosts/CostRow';

interface Props {
  stored: DatedRecord;
  glyph: Glyph;
  tone: Tone;
  caption?: string;
}

/** A record by the money that it moved, or where it moved none, by what it did to profit. */
function MovementRow({ stored, glyph, tone, caption }: Props) {
  const open = useOpenRecord();
  const remove = useDelete();
  const money = useMoney();
  const hidden = useProfitHidden();
  const words = useAppSelector(state => wordsOf(selectLedger(state), stored), isEqual);
  const movement = movementOf(stored);
  if (!words || !movement) return null;
  const { kind, cards, notes, doubt } = words;
  // The words for money out of the box are too long to stand under an amount.
  const noun = stored[0] === 'stockChanges' ? nounOf(stored) : kind;
  const title = cards?.[0] || notes || noun;
  const paid = movement.money.length > 0;
  const cents = paid ? sumBy(movement.money, 'cents') : (movement.figures.netCents ?? 0);
  const amount = hidden && !paid ? HIDDEN : money.signed(cents);
  return (
    <ListRow
      id={stored[1].id}
      leading={<IconDisc glyph={glyph} tone={tone} />}
      title={title}
      caption={caption}
      amount={amount}
      aside={compact([title !== noun && noun, !hidden && doubt]).join('\n')}
      onPress={() => open(stored)}
      onDelete={() => remove.record(stored, `${title}, ${amount}.`, nounOf(stored))}
    />
  );
}

function lookOfChange(change: StockChange): Omit<Props, 'stored'> {
  const paid = { glyph: Layers, tone: 'blue' } as const;
  switch (change.kind) {
    case 'lost': {
      const caption = `${counted(change.takenUnits ?? change.units, 'card')} lost or damaged`;
      return { glyph: PackageX, tone: 'danger', caption };
    }
    case 'bought':
      return { ...paid, caption: `Bought ${change.units} more` };
    case 'cost':
      return { ...paid, caption: change.label };
    case 'paid':
    case 'recount':
    case 'price':
      return paid;
  }
}

/** The row of a record in a day's book. Each list that can move a day's figures needs one. */
export function BookRow({ stored }: { stored: StoredRecord }): ReactElement | null {
  switch (stored[0]) {
    case 'orders':
    case 'deals':
      return <TransactionRow record={stored[1]} />;
    case 'refunds':
      return <RefundRow refund={stored[1]} />;
    case 'dailyCosts':
      return <CostRow cost={stored[1]} labelled />;
    case 'stockChanges':
      return <MovementRow stored={stored} {...lookOfChange(stored[1])} />;
    case 'cashMoves':
      return <MovementRow stored={stored} glyph={Banknote} tone="blue" caption="Cash box" />;
    case 'payouts':
      return (
        <MovementRow
          stored={stored}
          glyph={HandCoins}
          tone="gold"
          caption={methodLabels[stored[1].method]}
        />
      );
    // `movementOf` gives these nothing, so no book holds them.
    case 'inventory':
    case 'prices':
    case 'estimates':
    case 'shopSettings':
    case 'photos':
    case 'cashCounts':
    case 'shows':
      return null;
  }
}
