import { useDeferredValue, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { FormScroll } from '../../../design-system/components/FormScroll';
import { Sheet } from '../../../design-system/components/Sheet';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useToday } from '../../../hooks/useLedger';
import type { EntryRequest } from '../../../shared/redux/session/sessionSlice';
import { PriceSheet } from '../DealCards/PriceSheet';
import { Details } from './Details';
import { EntryHeader, useDayRemark } from './EntryHeader';
import { BackButton } from './inFront';
import { DueFooter } from './till/DueFooter';
import { useTill } from './till/useTill';
import { TillFields, TillKeys } from './till/Register';
import { useTillLayout } from './till/useTillLayout';
import { useEntryActions } from './useEntryActions';
import { useEntryForm } from './useEntryForm';

/** Room for a field's focus ring, which a pane would cut off. */
const FOCUS_RING = 2;

/** A sale, buy-in or trade-in: the till, and below or beside it the cards, photos and notes. */
export function EntrySheet({ request }: { request: EntryRequest }) {
  const today = useToday();
  const dayKey = request.edit?.dayKey ?? request.forDay ?? today;
  const entry = useEntryForm(request, dayKey);
  const actions = useEntryActions(entry, request);
  const { kind, saving, failure, done, close } = actions;
  const till = useTill(entry);
  const { arrangement, keyHeight } = useTillLayout(kind);
  const remark = useDayRemark(request, actions.noun);
  const scroll = useRef<ScrollView>(null);
  // The fast path is drawn first, and the rest straight after.
  const detailed = useDeferredValue(true, false);

  const pricing = useWatch({ control: entry.form.control, compute: all => !!all.pricing?.open });
  if (pricing) {
    return <PriceSheet {...entry} {...{ till, dayKey, saving, failure }} onDone={done} />;
  }

  const title = `${request.edit ? 'Edit' : 'New'} ${actions.noun}`;
  const fields = <TillFields {...entry} till={till} kind={kind} dayKey={dayKey} onDone={done} />;
  const keys = <TillKeys till={till} keyHeight={keyHeight} />;
  const footer = (
    <DueFooter
      form={entry.form}
      dayKey={dayKey}
      remark={kind === 'sale' ? undefined : remark}
      saving={saving}
      failure={failure}
      onDone={done}
    />
  );
  const details = detailed && (
    <Details
      {...entry}
      {...actions.photoOwner}
      dayKey={dayKey}
      scroll={scroll}
      keepDraft={actions.keepDraft}
    />
  );
  const frame = {
    tall: true,
    title,
    header: (
      <EntryHeader
        change={entry.change}
        {...{ title, kind, remark }}
        editing={!!request.edit}
        onHold={actions.hold}
      />
    ),
    onClose: close,
  };

  return (
    <>
      <BackButton onPress={close} />
      {arrangement === 'column' ? (
        <Sheet {...frame} scrollRef={scroll} footer={footer}>
          <View style={styles.till}>
            {fields}
            {keys}
          </View>
          {details}
        </Sheet>
      ) : (
        <Sheet {...frame} wide ownScroll>
          <View style={styles.panes}>
            <View style={flow.fill}>
              <FormScroll ref={scroll} contentStyle={styles.scroll}>
                {arrangement === 'low' && fields}
                {details}
              </FormScroll>
            </View>
            <View style={[flow.fill, styles.tillPane]}>
              <FormScroll contentStyle={[styles.scroll, styles.tillScroll]}>
                {arrangement === 'panes' && fields}
                {keys}
              </FormScroll>
              {footer}
            </View>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  till: { gap: space.sm },
  panes: { flex: 1, flexDirection: 'row', gap: space.lg, marginHorizontal: -FOCUS_RING },
  scroll: { paddingHorizontal: FOCUS_RING },
  tillPane: { gap: space.sm, maxWidth: 460 },
  tillScroll: { gap: space.sm, paddingBottom: 0 },
});
