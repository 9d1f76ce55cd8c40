import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rule } from '../../../design-system/components/Card';
import { FormScroll } from '../../../design-system/components/FormScroll';
import { Sheet } from '../../../design-system/components/Sheet';
import { useKeyboardShown } from '../../../design-system/keyboard';
import { flow, TextCap } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { litSide } from '../../../shared/ledger/entry/amounts';
import { readTheirs } from '../../../shared/ledger/entry/formLines';
import { NamedCards } from './Details';
import { OfferRow, SideChoice, SideTitle, StockingToggle } from './lines/DealControls';
import { GivenLines } from './lines/Lines';
import { TheirLines } from './lines/TheirLines';
import { useEntry } from './sheetStore';
import { PriceChips } from './till/PriceChips';
import { TillErrors, UnderFields } from './till/Register';
import { TILL_TEXT_CAP, type Arrangement } from './till/useTillLayout';

// Where the parts of the entry sheet go, on each shape of screen.

/** Room for a field's focus ring, which a pane would cut off. */
const FOCUS_RING = 2;

interface Props {
  title: string;
  header: ReactNode;
  onClose: () => void;
  fields: ReactNode;
  payment: ReactNode;
  keys: ReactNode;
  footer: ReactNode;
  details: ReactNode;
  arrangement: Arrangement;
  roomy: boolean;
}

/** Rows of the till, close together. */
function Till({ children }: { children: ReactNode }) {
  return (
    <TextCap value={TILL_TEXT_CAP}>
      <View style={flow.tight}>{children}</View>
    </TextCap>
  );
}

/** The fast path is drawn first, and this straight after. */
function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

const frameOf = ({ title, header, onClose }: Props) => ({
  title,
  header: <Till>{header}</Till>,
  onClose,
  tall: true,
});

function Pane({ children }: { children: ReactNode }) {
  return (
    <View style={flow.fill}>
      <FormScroll contentStyle={styles.scroll}>{children}</FormScroll>
    </View>
  );
}

/** A phone on its side: the keypad has a pane to itself, with one row above it. */
function LowSheet({
  above,
  children,
  ...props
}: Props & { above: ReactNode; children: ReactNode }) {
  return (
    <Sheet {...frameOf(props)} wide ownScroll>
      <View style={styles.panes}>
        <View style={[flow.fill, flow.tight]}>
          <FormScroll contentStyle={styles.scroll}>{children}</FormScroll>
          <Till>{props.footer}</Till>
        </View>
        <View style={styles.tillPane}>
          <FormScroll contentStyle={styles.tillScroll}>
            <Till>
              {above}
              {props.keys}
            </Till>
          </FormScroll>
        </View>
      </View>
    </Sheet>
  );
}

/** The till, with the cards and the rest below or beside it. */
export function SaleSheet(props: Props) {
  const { payment, keys, arrangement } = props;
  const footer = <Till>{props.footer}</Till>;
  const till = (
    <Till>
      {props.fields}
      <UnderFields roomy={props.roomy} />
      {arrangement !== 'low' && payment}
      {arrangement !== 'low' && keys}
    </Till>
  );
  const rest = (
    <Later>
      <NamedCards side="mine" />
      {props.details}
    </Later>
  );
  if (arrangement === 'low') {
    return (
      <LowSheet {...props} above={payment}>
        {till}
        {rest}
      </LowSheet>
    );
  }
  if (arrangement === 'column') {
    return (
      <Sheet {...frameOf(props)} footer={footer}>
        {till}
        {rest}
      </Sheet>
    );
  }
  return (
    <Sheet {...frameOf(props)} wide ownScroll>
      <View style={styles.panes}>
        <Pane>{rest}</Pane>
        <View style={styles.tillPane}>
          <FormScroll contentStyle={styles.tillScroll}>{till}</FormScroll>
          {footer}
        </View>
      </View>
    </Sheet>
  );
}

function useDeal({ fields }: Props) {
  const unfolded = useEntry(entry => entry.unfolded);
  const lit = useEntry(litSide);
  // Once some of its cards are in inventory, the deal has been struck.
  const struck = useEntry((entry, money) => readTheirs(entry, money).stocked);
  return {
    unfolded,
    trade: useEntry(entry => entry.kind === 'tradein'),
    typing: useKeyboardShown(),
    giving: unfolded && lit === 'mine',
    offer: unfolded && !struck && <OfferRow />,
    fields: (
      <Till>
        {fields}
        {unfolded ? <TillErrors /> : <UnderFields />}
      </Till>
    ),
  };
}

/** On a tablet the two sides are side by side, above the till. */
function WideDeal(props: Props) {
  const { unfolded, trade, typing, giving, offer, fields } = useDeal(props);
  return (
    <Sheet {...frameOf(props)} wide ownScroll>
      <View style={styles.panes}>
        <Pane>
          {unfolded && <SideTitle side="theirs" />}
          {unfolded ? <TheirLines /> : <NamedCards side="theirs" />}
          <StockingToggle />
        </Pane>
        <Pane>
          {trade && unfolded && <SideTitle side="mine" />}
          {trade && (unfolded ? <GivenLines /> : <NamedCards side="mine" />)}
          <Later>{props.details}</Later>
        </Pane>
      </View>
      <Rule />
      <View style={[styles.panes, styles.dock]}>
        <View style={[flow.fill, styles.scroll]}>
          <View style={typing && styles.gone}>
            <Till>
              {fields}
              {props.payment}
              {offer}
              {giving && <PriceChips />}
            </Till>
          </View>
        </View>
        <View style={[flow.fill, styles.scroll]}>
          <Till>
            {!typing && props.keys}
            {props.footer}
          </Till>
        </View>
      </View>
    </Sheet>
  );
}

/** On a phone one side is in sight at a time. It scrolls, and the keypad stays under the thumb. */
function NarrowDeal(props: Props) {
  const { payment, keys, arrangement } = props;
  const { unfolded, trade, typing, giving, offer, fields } = useDeal(props);
  // The row above the keys is the one that goes with what they type. The others scroll.
  const twoRows = giving && props.roomy && arrangement === 'column';
  const above = giving ? <PriceChips /> : offer || payment;
  const content = (
    <>
      {unfolded && (giving ? <GivenLines /> : <TheirLines />)}
      {giving && !twoRows && offer && <Till>{offer}</Till>}
      {fields}
      {above !== payment && <Till>{payment}</Till>}
      <Later>
        <StockingToggle />
        {!unfolded && <NamedCards side="theirs" />}
        {!unfolded && trade && <NamedCards side="mine" />}
        {props.details}
      </Later>
    </>
  );
  if (arrangement === 'low') {
    const header = (
      <View style={flow.row}>
        {unfolded && (
          <View style={flow.fill}>
            <SideChoice />
          </View>
        )}
        <View style={flow.fill}>{props.header}</View>
      </View>
    );
    return (
      <LowSheet {...props} header={header} above={above}>
        {content}
      </LowSheet>
    );
  }
  const dock = (
    <Till>
      {!typing && twoRows && offer}
      {!typing && above}
      {!typing && keys}
      {props.footer}
    </Till>
  );
  return (
    <Sheet {...frameOf(props)} ownScroll footer={dock}>
      <View style={[flow.fill, styles.bleed]}>
        {unfolded && (
          <View style={styles.scroll}>
            <Till>
              <SideChoice />
            </Till>
          </View>
        )}
        <FormScroll contentStyle={styles.scroll}>{content}</FormScroll>
      </View>
    </Sheet>
  );
}

/** A buy-in or a trade. Its keypad is in one place, whether or not its lines are unfolded. */
export function DealSheet(props: Props) {
  return props.arrangement === 'panes' ? <WideDeal {...props} /> : <NarrowDeal {...props} />;
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -FOCUS_RING },
  panes: { flex: 1, flexDirection: 'row', gap: space.lg, marginHorizontal: -FOCUS_RING },
  dock: { flex: 0, flexBasis: 'auto' },
  gone: { display: 'none' },
  scroll: { paddingHorizontal: FOCUS_RING },
  tillPane: { ...flow.fill, gap: space.sm, maxWidth: 460 },
  tillScroll: { paddingHorizontal: FOCUS_RING, paddingBottom: 0, paddingTop: 0 },
});
