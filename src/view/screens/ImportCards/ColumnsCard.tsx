import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Choices } from '../../../design-system/components/Choices';
import { Icon } from '../../../design-system/components/Icon';
import { Notice } from '../../../design-system/components/Notice';
import { Overlay } from '../../../design-system/components/Overlay';
import { Sheet } from '../../../design-system/components/Sheet';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { roleLabels, type Role } from '../../../shared/ledger/exchange/stockList/reading/layouts';
import {
  columnTitle,
  withoutChoices,
  withRole,
  type StockList,
} from '../../../shared/ledger/exchange/stockList/reading/stockList';
import { many } from '../../elements/records/countText';

export const UNUSED = 'Not used';
const roleChoices = [
  { value: '' as const, label: UNUSED },
  ...(Object.keys(roleLabels) as Role[]).map(value => ({ value, label: roleLabels[value] })),
];

const columnsOf = (list: StockList) =>
  list.columns.map(({ at, sample }) => ({
    at,
    role: list.roles[at],
    title: columnTitle(list, at),
    example: [...sample.keys()][0] ?? 'Empty',
  }));

type Column = ReturnType<typeof columnsOf>[number];

function ColumnRow({ column, onPress }: { column: Column; onPress: () => void }) {
  const use = column.role ? roleLabels[column.role] : UNUSED;
  return (
    <Touch
      label={[column.title, column.example, use].join(', ')}
      onPress={onPress}
      style={flow.row}
    >
      <View style={flow.fill}>
        <Txt type="strong" numberOfLines={2}>
          {column.title}
        </Txt>
        <Txt type="small" shade="inkSoft" numberOfLines={1}>
          {column.example}
        </Txt>
      </View>
      <Txt type="label" shade={column.role ? 'link' : 'inkSoft'} align="right" style={styles.use}>
        {use}
      </Txt>
      <Icon glyph={ChevronRight} shade="inkSoft" size={16} />
    </Touch>
  );
}

/** Which column is which. A tap on one changes what it is taken for. */
export function ColumnsCard(props: { list: StockList; onChange: (list: StockList) => void }) {
  const { list, onChange } = props;
  const [all, setAll] = useState(!list.roles.includes('name'));
  const [chosen, setChosen] = useState<Column>();
  const columns = columnsOf(list);
  const shown = columns.filter(column => all || column.role);
  const close = () => setChosen(undefined);
  return (
    <Card title="Columns">
      {list.remembered && (
        <Notice message="These are as you chose them for the last list with this header.">
          <Button
            label="Forget my choices"
            size="small"
            variant="outline"
            onPress={() => onChange(withoutChoices(list))}
          />
        </Notice>
      )}
      <View>
        {shown.map(column => (
          <ColumnRow key={column.at} column={column} onPress={() => setChosen(column)} />
        ))}
      </View>
      {shown.length < columns.length && (
        <Button
          label={`Show ${many(columns.length - shown.length, 'unused column')}`}
          variant="text"
          size="small"
          onPress={() => setAll(true)}
        />
      )}
      {chosen && (
        <Overlay label={chosen.title} onClose={close}>
          <Sheet title={`“${chosen.title}” holds`} onClose={close}>
            <Choices<Role | ''>
              label={chosen.title}
              look="pills"
              choices={roleChoices}
              value={chosen.role ?? ''}
              onChange={role => {
                close();
                onChange(withRole(list, chosen.at, role || undefined));
              }}
            />
          </Sheet>
        </Overlay>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ use: { maxWidth: '45%' } });
