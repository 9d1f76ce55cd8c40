import { StyleSheet, View } from 'react-native';
import { Card } from '../../../design-system/components/Card';
import { Choices } from '../../../design-system/components/Choices';
import { FigureLine } from '../../../design-system/components/Figures';
import { SearchBox } from '../../../design-system/components/SearchBox';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useMoney } from '../../../hooks/useLedger';
import type { Stock } from '../../../shared/ledger/costing/stock';
import {
  stockTotals,
  type StockFilter,
  type StockSort,
} from '../../../shared/ledger/reports/inventory';
import { counted } from '../../../shared/utils/text';

interface StockView {
  filter: StockFilter;
  sort: StockSort;
  query: string;
}

export const wholeStock: StockView = { filter: 'all', sort: 'name', query: '' };

const filters = [
  { value: 'all', label: 'All' },
  { value: 'inStock', label: 'In stock' },
  { value: 'sold', label: 'Sold' },
  { value: 'stale', label: 'Stale' },
] as const;

const sorts = [
  { value: 'age', label: 'Age' },
  { value: 'name', label: 'Name' },
  { value: 'profit', label: 'Profit' },
] as const;

interface Props {
  view: StockView;
  onChange: (view: StockView) => void;
  rows: Stock[];
}

/** Search, filter and sort, and what the rows that they leave add up to. */
export function StockControls({ view, onChange, rows }: Props) {
  const money = useMoney();
  const { units, costCents, potentialCents } = stockTotals(rows);
  return (
    <View style={styles.controls}>
      <SearchBox
        label="Search inventory"
        placeholder="Search by name"
        value={view.query}
        onChange={query => onChange({ ...view, query })}
      />
      <Choices
        label="Show"
        choices={filters}
        value={view.filter}
        onChange={filter => onChange({ ...view, filter })}
      />
      <View style={flow.row}>
        <Txt type="label" shade="inkSoft">
          Sort by
        </Txt>
        <View style={flow.fill}>
          <Choices
            label="Sort by"
            look="segments"
            choices={sorts}
            value={view.sort}
            onChange={sort => onChange({ ...view, sort })}
          />
        </View>
      </View>
      <Card style={styles.totals}>
        <FigureLine
          label={`Cost of ${counted(units, 'card')} in stock`}
          value={money.show(costCents)}
        />
        <FigureLine total label="Potential profit" value={money.show(potentialCents)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingBottom: space.md },
  totals: { gap: 2, paddingVertical: space.md },
});
