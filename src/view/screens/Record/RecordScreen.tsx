import { useLedger } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import { kindLabels } from '../../../shared/ledger/model/records';
import { ShowProfitButton } from '../../elements/records/ProfitCover';
import { Screen } from '../../elements/shell/Screen';
import { RecordPane } from './RecordPane';

export function RecordScreen({ route: { params }, navigation }: ScreenProps<'Record'>) {
  const record = findTransaction(useLedger(), params);
  return (
    <Screen title={record ? kindLabels[record.kind] : 'Record'} actions={<ShowProfitButton />}>
      <RecordPane id={params.id} dayKey={params.dayKey} onDeleted={navigation.goBack} />
    </Screen>
  );
}
