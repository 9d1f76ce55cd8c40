import { useMemo, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../design-system/components/Button';
import { useSurface } from '../../../design-system/components/Card';
import { Notice } from '../../../design-system/components/Notice';
import { motionReduced } from '../../../design-system/glide';
import { flow, useLayout } from '../../../design-system/layout';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { useWorking } from '../../../hooks/useWork';
import { useAppNavigation } from '../../../navigation/routes';
import { costsGained, type CostRule } from '../../../shared/ledger/exchange/stockList/costs';
import { awaitsAnswer } from '../../../shared/ledger/exchange/stockList/reading/readCards';
import type { StockList } from '../../../shared/ledger/exchange/stockList/reading/stockList';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { failureMessage } from '../../../shared/redux/ledger/commit';
import { showProblem, showToast } from '../../../shared/redux/session/toastSlice';
import { applyList, type ListPreview } from '../../../shared/redux/stock/importThunks';
import { stockTasks } from '../../../shared/redux/work/tasks';
import { Refusal } from '../../../shared/utils/refusal';
import { WorkProgress } from '../../elements/shell/WorkProgress';
import { ChangesCard } from './ChangesCard';
import { ColumnsCard, columnTitle } from './ColumnsCard';
import { CostCard } from './CostCard';
import { costRuleOf, type CostValues } from './costForm';
import { LinesCard } from './LinesCard';
import { QuestionsCard } from './QuestionsCard';
import { RemarksCard } from './RemarksCard';
import { SampleCard } from './SampleCard';
import { SummaryCard } from './SummaryCard';

const NO_RULE: CostRule = { by: 'nothing' };

function waitingFor({ list, reading: { questions, foreign } }: ListPreview): string {
  if (questions[0]) return `Say what “${columnTitle(list, questions[0].column)}” holds`;
  return foreign
    ? 'The list’s amounts are in another currency'
    : 'Choose how the list’s dates are written';
}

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
  const questionsTop = useRef(0);
  const { save, failure } = useSave();
  const [asked, setAsked] = useState(false);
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

  const waiting = list.roles.includes('name') && awaitsAnswer(preview.reading);

  function showQuestions() {
    setAsked(true);
    scroll.current?.scrollTo({ y: questionsTop.current, animated: !motionReduced() });
  }

  async function apply() {
    if ('problem' in typed) throw new Refusal(`Check the cost. ${typed.problem}`);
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
        <View
          onLayout={event => (questionsTop.current = event.nativeEvent.layout.height + space.md)}
        >
          <SummaryCard preview={preview} />
        </View>
        <QuestionsCard list={list} reading={preview.reading} onChange={onReread} />
        <RemarksCard preview={preview} onReread={onReread} />
        <ChangesCard match={match} gained={gained} choices={changes} onChange={setChanges} />
        <CostCard
          preview={preview}
          values={costs}
          problem={'problem' in typed ? typed.problem : undefined}
          onChange={setCosts}
          onReread={onReread}
        />
        <SampleCard match={match} costRule={costRule} />
        <ColumnsCard list={list} onChange={onReread} />
        <LinesCard title="Odd cells" noun="cell" remarks={preview.reading.oddCells} />
        <LinesCard title="Skipped rows" noun="row" remarks={preview.reading.skipped} />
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
        {asked && waiting && <Notice tone="danger" message={waitingFor(preview)} />}
        {reading}
        <WorkProgress of={stockTasks} />
        <View style={flow.row}>
          <Button label="Cancel" variant="outline" disabled={busy} onPress={onCancel} />
          <Button
            label="Apply"
            variant="gold"
            disabled={!(anything || waiting) || !!reading}
            busy={busy}
            onPress={waiting ? showQuestions : () => save(apply)}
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
