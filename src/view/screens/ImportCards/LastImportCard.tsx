import compact from 'lodash-es/compact';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { useAsk } from '../../../design-system/components/Dialog';
import { FigureLine } from '../../../design-system/components/Figures';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useSave } from '../../../hooks/useSave';
import { useWorking } from '../../../hooks/useWork';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { showToast } from '../../../shared/redux/session/toastSlice';
import {
  recallImport,
  touchedSinceImport,
  undoImport,
} from '../../../shared/redux/stock/importThunks';
import { stockTasks } from '../../../shared/redux/work/tasks';
import { Refusal } from '../../../shared/utils/refusal';
import { figureOf, many } from '../../elements/records/countText';
import { useInstantText } from '../Sync/useInstantText';

const EDITED_TOO = 'Remove those too';

/** What the last import did, and the way to take it back. It is `fresh` straight after Apply. */
export function LastImportCard({ fresh }: { fresh?: boolean }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const ask = useAsk();
  const instantText = useInstantText();
  const busy = useWorking(stockTasks);
  const last = useAppSelector(state => state.stock.lastImport);
  const { save, failure } = useSave();
  useEffect(() => {
    dispatch(recallImport());
  }, [dispatch]);
  if (!last || busy) return null;

  async function undo() {
    const { used, edited, sharedCopies, isBuyIn } = await dispatch(touchedSinceImport());
    if (isBuyIn && used > 0) {
      throw new Refusal(
        'Some of its cards have been sold or counted, so its buy-in stays whole. Edit or delete that in History',
      );
    }
    const shared =
      sharedCopies > 0 &&
      `Another device imported ${many(sharedCopies, 'card')} too, which Undo keeps.`;
    const answer = await ask({
      title: 'Undo this import?',
      message: [
        `Its cards leave inventory${isBuyIn ? ', with their buy-in' : ''}, and what it changed goes back to what it was.`,
        used > 0 && `That leaves ${many(used, 'item')} sold or counted since.`,
        shared,
        edited > 0 &&
          (isBuyIn
            ? 'Some have been edited since.'
            : `Undo keeps ${many(edited, 'item')} edited or repriced since.`),
      ]
        .filter(Boolean)
        .join(' '),
      answers: [
        ...(edited > 0 && !isBuyIn ? [{ label: EDITED_TOO, variant: 'caution' } as const] : []),
        { label: 'Undo', variant: 'danger' },
      ],
    });
    if (!answer) return;
    const kept = await dispatch(undoImport(isBuyIn || answer === EDITED_TOO));
    const stays = [kept > 0 && many(kept, 'item'), shared && 'what the other device imported'];
    const staying = compact(stays).join(', and ');
    dispatch(showToast(`Import undone${staying && `. Kept ${staying}`}`));
  }

  const counts = Object.entries({
    'Cards added': last.added,
    'Prices updated': last.repriced,
    'Counts changed': last.recounted,
    'Costs given': last.costed,
    'Items edited': last.edited,
  });
  return (
    <Card title={fresh ? 'Import complete' : 'Last import'}>
      <Txt shade="inkSoft" role={fresh ? 'alert' : undefined}>
        {instantText(last.at)}
      </Txt>
      {last.finished ? (
        <View style={flow.tight}>
          {counts.map(
            ([label, count]) =>
              count > 0 && <FigureLine key={label} label={label} value={figureOf(count)} />,
          )}
        </View>
      ) : (
        <Notice
          tone="warning"
          message="It stopped part-way. Undo it, then import the list again."
        />
      )}
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      {fresh && (
        <Button
          label="See inventory"
          onPress={() => navigation.popTo('Tabs', { screen: 'Inventory' })}
        />
      )}
      <Button label="Undo import" variant="caution" onPress={() => save(undo)} />
    </Card>
  );
}
