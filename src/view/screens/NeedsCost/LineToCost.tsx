import intersectionBy from 'lodash-es/intersectionBy';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { Overlay } from '../../../design-system/components/Overlay';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useLedger, useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { stockOf } from '../../../shared/ledger/costing/stock/stock';
import type { InventoryItem, Order } from '../../../shared/ledger/model/records';
import { linesText } from '../../../shared/ledger/reports/recordText';
import { suggestStock } from '../../../shared/ledger/reports/stock/inventory';
import {
  copiesToLink,
  likelyStock,
  type UncostedLine,
} from '../../../shared/ledger/reports/stock/needsCost';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { storeSaleStep } from '../../../shared/redux/ledger/entryContext';
import { showToast } from '../../../shared/redux/session/toastSlice';
import { counted } from '../../../shared/utils/text';
import { moneyProblem } from '../../../shared/utils/typedText';
import { AmountField } from '../../elements/forms/FormFields';
import { SaveFooter } from '../../elements/forms/SaveFooter';
import { StockChips } from '../../elements/forms/StockChips';
import { StockSheet } from '../../elements/forms/StockSheet';

const MOST_CHIPS = 6;

function LineCostSheet({
  title,
  onSave,
  onClose,
}: {
  title: string;
  onSave: (cost: string) => Promise<void>;
  onClose: () => void;
}) {
  const money = useMoney();
  const { save, saving, failure } = useSave();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const problem = moneyProblem(money, text);
  const submit = () => (problem ? setTried(true) : save(() => onSave(text).then(onClose)));
  return (
    <Overlay label={title} onClose={onClose}>
      <Sheet
        title={title}
        onClose={onClose}
        footer={<SaveFooter saving={saving} failure={failure} onDone={submit} />}
      >
        <AmountField
          label="Cost"
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          error={tried ? problem : undefined}
        />
      </Sheet>
    </Overlay>
  );
}

interface Props {
  sale: Order;
  line: UncostedLine;
  /** It is all that the sale has, so the sale's own words say what it is. */
  alone: boolean;
}

/** An unlisted line of a stored sale. A tap links a card at once, and the toast offers Undo. */
export function LineToCost({ sale, line, alone }: Props) {
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const money = useMoney();
  const { save, failure } = useSave();
  const [open, setOpen] = useState<'likely' | 'all' | 'cost'>();
  const close = () => setOpen(undefined);
  const likely = useMemo(() => likelyStock(ledger, line), [ledger, line]);
  const find = (typed: string) => {
    const matches = suggestStock(ledger, typed);
    return open === 'all' ? matches : intersectionBy(likely, matches, stock => stock.item.id);
  };
  const cards = linesText([line]).join();

  function link(item: InventoryItem) {
    const units = copiesToLink(ledger, line, stockOf(ledger, item));
    save(async () => {
      const change = await dispatch(storeSaleStep(sale, 'link', line.id, item, units));
      dispatch(showToast(`Linked ${linesText([{ name: item.name, units }]).join()}`, change));
    });
  }

  async function giveCost(cost: string) {
    const change = await dispatch(storeSaleStep(sale, 'editLine', 'mine', line.id, { cost }));
    dispatch(showToast('Cost saved', change));
  }

  return (
    <View role="group" aria-label={cards} style={flow.tight}>
      {(!alone || line.back > 0) && (
        <Txt type="label" shade="inkSoft">
          {[
            cards,
            line.shareCents > 0 && money.show(line.shareCents),
            line.back > 0 && `${line.back} came back`,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Txt>
      )}
      <View style={flow.row}>
        <View style={flow.fill}>
          <StockChips
            found={likely.slice(0, MOST_CHIPS).map(stock => stock.item)}
            more={likely.length > MOST_CHIPS}
            onShowAll={() => setOpen('likely')}
            hint="No card in stock has this price"
            onPick={link}
          />
        </View>
        <IconButton
          label="Browse stock"
          glyph={Layers}
          shade="link"
          onPress={() => setOpen('all')}
        />
        <IconButton
          label="Type its cost"
          glyph={Pencil}
          shade="link"
          onPress={() => setOpen('cost')}
        />
      </View>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      {open === 'cost' && (
        <LineCostSheet
          title={`Cost of ${line.name ? cards : counted(line.units, 'card')}`}
          onSave={giveCost}
          onClose={close}
        />
      )}
      {(open === 'all' || open === 'likely') && (
        <StockSheet
          title={open === 'all' ? 'Browse stock' : 'Likely cards'}
          find={find}
          onPick={({ item }) => link(item)}
          onClose={close}
        />
      )}
    </View>
  );
}
