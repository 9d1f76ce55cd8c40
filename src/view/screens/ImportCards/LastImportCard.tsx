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
import { recallImport, undoImport } from '../../../shared/redux/stock/importThunks';
import { stockTasks } from '../../../shared/redux/work/tasks';
import { figureOf, many } from '../../elements/records/countText';
import { useInstantText } from '../Sync/useInstantText';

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
    const sure = await ask({
      title: 'Undo this import?',
      message:
        'Its cards leave inventory, and prices, counts and costs go back to what they were. A card that has since been sold or counted stays.',
      answers: [{ label: 'Undo', variant: 'danger' }],
    });
    if (!sure) return;
    const kept = await dispatch(undoImport());
    const staying = kept > 0 ? `. Kept ${many(kept, 'item')} sold or counted since` : '';
    dispatch(showToast(`Import undone${staying}`));
  }

  const counts = Object.entries({
    'Cards added': last.added,
    'Prices updated': last.repriced,
    'Counts changed': last.recounted,
    'Costs filled in': last.costed,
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
