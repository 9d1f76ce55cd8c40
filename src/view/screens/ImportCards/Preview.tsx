import { useMemo, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../design-system/components/Button';
import { useSurface } from '../../../design-system/components/Card';
import { Notice } from '../../../design-system/components/Notice';
import { flow, useLayout } from '../../../design-system/layout';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { useWorking } from '../../../hooks/useWork';
import { useAppNavigation } from '../../../navigation/routes';
import { costsGained, type CostRule } from '../../../shared/ledger/exchange/stockList/costs';
import type { StockList } from '../../../shared/ledger/exchange/stockList/reading/readCards';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { failureMessage } from '../../../shared/redux/ledger/commit';
import { showProblem, showToast } from '../../../shared/redux/session/toastSlice';
import { applyList, type ListPreview } from '../../../shared/redux/stock/importThunks';
import { stockTasks } from '../../../shared/redux/work/tasks';
import { Refusal } from '../../../shared/utils/refusal';
import { WorkProgress } from '../../elements/shell/WorkProgress';
import { ChangesCard } from './ChangesCard';
import { ColumnsCard } from './ColumnsCard';
import { CostCard } from './CostCard';
import { costRuleOf, type CostValues } from './costForm';
import { SampleCard } from './SampleCard';
import { SkippedCard } from './SkippedCard';
import { SummaryCard } from './SummaryCard';

const NO_RULE: CostRule = { by: 'nothing' };

interface Props {
  preview: ListPreview;
  /** The progress of reading the list again, while that goes on. */
  reading: ReactNode;
  onReread: (list: StockList) => void;
  onApplied: () => void;
  onCancel: () => void;
}

/** What a list would do to stock, the seller's choices about it, and Apply. */
export function Preview({ preview, reading, onReread, onApplied, onCancel }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const money = useMoney();
  const { margin } = useLayout();
  const insets = useSafeAreaInsets();
  const busy = useWorking(stockTasks);
  const scroll = useRef<ScrollView>(null);
  const { save, failure } = useSave();
  const [changes, setChanges] = useState({ updatePrices: true, recount: false });
  const [costs, setCosts] = useState<CostValues>({ by: 'nothing', percent: '', total: '' });
  const { list, match } = preview;
  const typed = useMemo(() => costRuleOf(costs, money), [costs, money]);
  const costRule = 'problem' in typed ? NO_RULE : typed;
  const gained = useMemo(() => costsGained(match, costRule).length, [match, costRule]);
  const anything =
    match.additions.length + gained > 0 ||
    (changes.updatePrices && match.prices.length > 0) ||
    (changes.recount && match.recounts.length > 0);

  async function apply() {
    if ('problem' in typed) throw new Refusal(`Check the cost. ${typed.problem}`);
    if (preview.reading.doubtfulDate) {
      scroll.current?.scrollTo({ y: 0 });
      throw new Refusal('Choose how the list’s dates are written');
    }
    // The seller may have gone back to the register meanwhile.
    await dispatch(applyList(preview, { ...changes, costRule })).catch((error: unknown) => {
      if (!navigation.isFocused()) dispatch(showProblem(failureMessage(error)));
      throw error;
    });
    if (!navigation.isFocused()) dispatch(showToast('Import complete'));
    onApplied();
  }

  // Apply's progress redraws the footer alone.
  const cards = useMemo(
    () => (
      <>
        <SummaryCard preview={preview} onReread={onReread} />
        <ChangesCard match={match} gained={gained} choices={changes} onChange={setChanges} />
        <CostCard
          preview={preview}
          values={costs}
          problem={'problem' in typed ? typed.problem : undefined}
          onChange={setCosts}
          onReread={onReread}
        />
        <SampleCard match={match} costRule={costRule} />
        <ColumnsCard list={list} onChange={roles => onReread({ ...list, roles })} />
        <SkippedCard skipped={preview.reading.skipped} />
      </>
    ),
    [changes, costRule, costs, gained, list, match, onReread, preview, typed],
  );

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={flow.fill}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
      >
        {cards}
      </ScrollView>
      <View
        style={[
          styles.footer,
          useSurface('raised'),
          { marginHorizontal: margin, marginBottom: Math.max(insets.bottom, space.md) },
        ]}
      >
        {failure !== undefined && <Notice tone="danger" message={failure} />}
        {reading}
        <WorkProgress of={stockTasks} />
        <View style={flow.row}>
          <Button label="Cancel" variant="outline" disabled={busy} onPress={onCancel} />
          <Button
            label="Apply"
            variant="gold"
            disabled={!anything || !!reading}
            busy={busy}
            onPress={() => save(apply)}
            style={flow.fill}
          />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingVertical: space.md },
  footer: { gap: space.sm, padding: space.sm, borderRadius: corners.card },
});
