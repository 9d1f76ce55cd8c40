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
import { useMoney, useToday } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { useWorking } from '../../../hooks/useWork';
import { useAppNavigation } from '../../../navigation/routes';
import {
  intentProblem,
  listOutcomeOf,
  priceChanges,
  waitingFor,
} from '../../../shared/ledger/exchange/stockList/choices';
import { costsGained } from '../../../shared/ledger/exchange/stockList/costs';
import type { StockList } from '../../../shared/ledger/exchange/stockList/reading/stockList';
import {
  choicesOf,
  newImport,
  type ImportValues,
} from '../../../shared/ledger/stockForms/importForm';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { failureMessage } from '../../../shared/redux/ledger/commit';
import { showProblem, showToast } from '../../../shared/redux/session/toastSlice';
import { applyList, type ListPreview } from '../../../shared/redux/stock/importThunks';
import { stockTasks } from '../../../shared/redux/work/tasks';
import { many } from '../../elements/records/countText';
import { WorkProgress } from '../../elements/shell/WorkProgress';
import { ChangesCard } from './ChangesCard';
import { ColumnsCard } from './ColumnsCard';
import { CostCard } from './CostCard';
import { IntentCard } from './IntentCard';
import { LinesCard } from './LinesCard';
import { ListOwner } from './ListOwner';
import { PricesCard } from './PricesCard';
import { QuestionsCard } from './QuestionsCard';
import { RemarksCard } from './RemarksCard';
import { SampleCard } from './SampleCard';
import { SummaryCard } from './SummaryCard';

/** The list may hold cards that are in stock under a name that the app made up. */
function UnnamedNotice({ copies }: { copies: number }) {
  return (
    <Notice
      tone="warning"
      message={`Inventory has ${many(copies, 'card')} from buy-ins or trades with no name yet. If this list has the same cards, they will be in stock twice. Name them first, on their deal’s page.`}
    />
  );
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
  const today = useToday();
  const [values, setValues] = useState(() => newImport(today));
  const change = (some: Partial<ImportValues>) => setValues(last => ({ ...last, ...some }));
  const { list, match } = preview;
  const { choices, costProblem, ownerProblem, problem } = useMemo(
    () => choicesOf(values, match, money),
    [match, money, values],
  );
  const outcome = listOutcomeOf(match, choices);
  const prices = useMemo(() => priceChanges(outcome, choices.priceRule), [outcome, choices]);
  const gained = costsGained(outcome, choices.costRule).length;
  const anything =
    outcome.additions.length + outcome.edits.length + outcome.buyPrices.length + gained > 0 ||
    (choices.updatePrices && prices.length > 0) ||
    (choices.recount && outcome.recounts.length > 0);
  const waiting = list.roles.includes('name') && waitingFor(preview, choices);
  const obstacle = waiting || problem;
  const settled = !intentProblem(match, choices);

  function showObstacle() {
    setAsked(true);
    if (waiting) scroll.current?.scrollTo({ y: questionsTop.current, animated: !motionReduced() });
  }

  async function apply() {
    // The seller may have gone back to the register meanwhile.
    await dispatch(applyList(preview, choices)).catch((error: unknown) => {
      if (!navigation.isFocused()) dispatch(showProblem(failureMessage(error)));
      throw error;
    });
    if (!navigation.isFocused()) dispatch(showToast('Import complete'));
    onApplied();
  }

  // Apply's progress redraws the footer alone.
  const cards = (
    <>
      <View onLayout={event => (questionsTop.current = event.nativeEvent.layout.height + space.md)}>
        <SummaryCard preview={preview} outcome={settled ? outcome : undefined} />
      </View>
      <QuestionsCard list={list} reading={preview.reading} onChange={onReread} />
      <IntentCard match={match} choices={choices} onChange={change}>
        <ListOwner
          preview={preview}
          outcome={outcome}
          ownerRate={values.ownerRate}
          problem={ownerProblem}
          onChange={change}
          onReread={onReread}
        />
      </IntentCard>
      {!match.owner && match.unnamedCopies > 0 && match.purchase.fresh.copies > 0 && (
        <UnnamedNotice copies={match.unnamedCopies} />
      )}
      <RemarksCard preview={preview} outcome={outcome} onReread={onReread} />
      {settled && (
        <>
          <ChangesCard
            outcome={outcome}
            prices={prices}
            gained={gained}
            choices={choices}
            onChange={change}
          />
          {!match.owner && (
            <CostCard
              preview={preview}
              choices={choices}
              values={values}
              problem={costProblem}
              onChange={change}
              onReread={onReread}
            />
          )}
          {outcome.additions.length + outcome.prices.length > 0 && (
            <PricesCard values={values.prices} onChange={typed => change({ prices: typed })} />
          )}
          <SampleCard match={match} choices={choices} />
        </>
      )}
      <ColumnsCard list={list} onChange={onReread} />
      <LinesCard title="Odd cells" noun="cell" remarks={preview.reading.oddCells} />
      <LinesCard title="Skipped rows" noun="row" remarks={preview.reading.skipped} />
    </>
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
        {asked && !!obstacle && <Notice tone="danger" message={obstacle} />}
        {reading}
        <WorkProgress of={stockTasks} />
        <View style={flow.row}>
          <Button label="Cancel" variant="outline" disabled={busy} onPress={onCancel} />
          <Button
            label="Apply"
            variant="gold"
            disabled={!(anything || waiting) || !!reading}
            busy={busy}
            onPress={obstacle ? showObstacle : () => save(apply)}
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
