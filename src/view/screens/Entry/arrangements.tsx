import type { ReactNode, RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Rule } from '../../../design-system/components/Card';
import { FormScroll } from '../../../design-system/components/FormScroll';
import { Sheet } from '../../../design-system/components/Sheet';
import { useKeyboardShown } from '../../../design-system/keyboard';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { litSide } from '../../../shared/ledger/entry/amounts';
import { OfferRow, SideChoice, SideTitle } from './lines/DealControls';
import { GivenLines } from './lines/Lines';
import { TheirLines } from './lines/TheirLines';
import { useEntry } from './sheetStore';
import { PriceChips } from './till/PriceChips';
import { TillErrors, UnderFields } from './till/Register';
import type { Arrangement } from './till/useTillLayout';

// Where the parts of the entry sheet go, on each shape of screen.

/** Room for a field's focus ring, which a pane would cut off. */
const FOCUS_RING = 2;

export interface SheetParts {
  frame: { title: string; header: ReactNode; onClose: () => void };
  scroll: RefObject<ScrollView | null>;
  fields: ReactNode;
  payment: ReactNode;
  keys: ReactNode;
  footer: ReactNode;
  details: ReactNode;
}

type Props = SheetParts & { arrangement: Arrangement; roomy: boolean };

/** A phone on its side: the keypad has a pane to itself, with one row above it. */
function LowSheet({
  frame,
  scroll,
  keys,
  footer,
  above,
  children,
}: Props & { above: ReactNode; children: ReactNode }) {
  return (
    <Sheet {...frame} tall wide ownScroll>
      <View style={styles.panes}>
        <View style={[flow.fill, flow.tight]}>
          <FormScroll ref={scroll} contentStyle={styles.scroll}>
            {children}
          </FormScroll>
          {footer}
        </View>
        <View style={[flow.fill, styles.tillPane]}>
          <FormScroll contentStyle={[styles.scroll, styles.tillScroll]}>
            {above}
            {keys}
          </FormScroll>
        </View>
      </View>
    </Sheet>
  );
}

/** A sale, or a deal that is one amount: the till, with the rest below or beside it. */
export function PlainSheet(props: Props) {
  const { frame, scroll, payment, keys, footer, details, arrangement } = props;
  const fields = (
    <View style={flow.tight}>
      {props.fields}
      <UnderFields roomy={props.roomy} />
      {arrangement !== 'low' && payment}
    </View>
  );
  if (arrangement === 'low') {
    return (
      <LowSheet {...props} above={payment}>
        {fields}
        {details}
      </LowSheet>
    );
  }
  if (arrangement === 'column') {
    return (
      <Sheet {...frame} tall scrollRef={scroll} footer={footer}>
        <View style={styles.till}>
          {fields}
          {keys}
        </View>
        {details}
      </Sheet>
    );
  }
  return (
    <Sheet {...frame} tall wide ownScroll>
      <View style={styles.panes}>
        <View style={flow.fill}>
          <FormScroll ref={scroll} contentStyle={styles.scroll}>
            {details}
          </FormScroll>
        </View>
        <View style={[flow.fill, styles.tillPane]}>
          <FormScroll contentStyle={[styles.scroll, styles.tillScroll]}>
            {fields}
            {keys}
          </FormScroll>
          {footer}
        </View>
      </View>
    </Sheet>
  );
}

/** A deal with its lines in sight. They scroll, and the keypad stays under the thumb. */
export function UnfoldedSheet(props: Props) {
  const { frame, scroll, payment, keys, footer, details, arrangement } = props;
  const typing = useKeyboardShown();
  const trade = useEntry(entry => entry.kind === 'tradein');
  const lit = useEntry(litSide);
  const fields = (
    <View style={flow.tight}>
      {props.fields}
      <TillErrors />
    </View>
  );
  const rows = (
    <>
      {lit === 'mine' && <PriceChips />}
      <OfferRow />
    </>
  );
  if (arrangement === 'panes') {
    return (
      <Sheet {...frame} tall wide ownScroll>
        <View style={styles.panes}>
          <View style={flow.fill}>
            <FormScroll contentStyle={styles.scroll}>
              <SideTitle side="theirs" />
              <TheirLines />
            </FormScroll>
          </View>
          <View style={flow.fill}>
            <FormScroll ref={scroll} contentStyle={styles.scroll}>
              {trade && <SideTitle side="mine" />}
              {trade && <GivenLines />}
              {details}
            </FormScroll>
          </View>
        </View>
        <Rule />
        <View style={[styles.panes, styles.dock]}>
          <View style={[flow.fill, styles.scroll, styles.till]}>
            {fields}
            {payment}
            {rows}
          </View>
          <View style={[flow.fill, styles.scroll, styles.till]}>
            {!typing && keys}
            {footer}
          </View>
        </View>
      </Sheet>
    );
  }
  // Where there is room for one row above the keys, it is the lit side's.
  const oneRow = lit === 'mine' && !props.roomy && arrangement === 'column';
  const content = (
    <>
      {lit === 'theirs' ? <TheirLines /> : <GivenLines />}
      {oneRow && <OfferRow />}
      {fields}
      {payment}
      {details}
    </>
  );
  if (arrangement === 'low') {
    return (
      <LowSheet {...props} above={<OfferRow />}>
        <SideChoice />
        {lit === 'mine' && <PriceChips />}
        {content}
      </LowSheet>
    );
  }
  const dock = (
    <>
      {!typing && (
        <View style={flow.tight}>
          {oneRow ? <PriceChips /> : rows}
          {keys}
        </View>
      )}
      {footer}
    </>
  );
  return (
    <Sheet {...frame} tall ownScroll footer={dock}>
      <View style={[flow.fill, styles.bleed]}>
        <View style={styles.scroll}>
          <SideChoice />
        </View>
        <FormScroll ref={scroll} contentStyle={styles.scroll}>
          {content}
        </FormScroll>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  till: { gap: space.sm },
  bleed: { marginHorizontal: -FOCUS_RING },
  panes: { flex: 1, flexDirection: 'row', gap: space.lg, marginHorizontal: -FOCUS_RING },
  dock: { flex: 0, flexBasis: 'auto', alignItems: 'flex-end' },
  scroll: { paddingHorizontal: FOCUS_RING },
  tillPane: { gap: space.sm, maxWidth: 460 },
  tillScroll: { gap: 6, paddingBottom: 0, paddingTop: 0 },
});
