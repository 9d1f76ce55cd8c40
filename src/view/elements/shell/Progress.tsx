import { View } from 'react-native';
import { ProgressBar } from '../../../design-system/components/ProgressBar';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useAppSelector } from '../../../shared/redux/hooks';
import type { StockTask } from '../../../shared/redux/stock/stockSlice';

export function Progress({ doing, fraction }: { doing: string; fraction: number }) {
  return (
    <View style={flow.tight}>
      <Txt type="label">{doing}…</Txt>
      <ProgressBar label={doing} fraction={fraction} />
    </View>
  );
}

const doing: Record<StockTask, string> = {
  import: 'Importing cards',
  undo: 'Undoing',
  reprice: 'Changing prices',
  share: 'Writing the list',
};

export const useStockBusy = () => useAppSelector(state => state.stock.work !== null);

/** How far the work on many cards is, while there is any. */
export function StockProgress() {
  const work = useAppSelector(state => state.stock.work);
  return work && <Progress doing={doing[work.task]} fraction={work.fraction} />;
}
