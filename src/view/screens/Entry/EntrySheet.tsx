import { Sheet } from '../../../design-system/components/Sheet';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectHistoryReady } from '../../../shared/redux/ledger/selectors';
import { closeEntry, type EntryRequest } from '../../../shared/redux/session/sessionSlice';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { DealSheet, SaleSheet } from './arrangements';
import { Details } from './Details';
import { EntryHeader, useDayRemark } from './EntryHeader';
import { BackButton } from './inFront';
import { SheetContext, useNewSheet } from './sheetStore';
import { DueFooter } from './till/DueFooter';
import { PaymentRow } from './till/PaymentRow';
import { TillFields, TillKeys } from './till/Register';
import { useTill } from './till/useTill';
import { useTillLayout } from './till/useTillLayout';
import { useEntryActions } from './useEntryActions';

function OpenSheet({ request }: { request: EntryRequest }) {
  const actions = useEntryActions(request);
  const { kind, saving, failure, done, close } = actions;
  const till = useTill();
  const layout = useTillLayout(kind);
  const remark = useDayRemark(request, actions.noun);
  const title = `${request.edit ? 'Edit' : 'New'} ${actions.noun}`;
  const Arranged = kind === 'sale' ? SaleSheet : DealSheet;
  return (
    <>
      <BackButton onPress={close} />
      <Arranged
        title={title}
        header={
          <EntryHeader
            title={title}
            kind={kind}
            remark={remark}
            editing={!!request.edit}
            onHold={actions.hold}
          />
        }
        onClose={close}
        fields={<TillFields till={till} onDone={done} />}
        payment={<PaymentRow onChosen={till.focus} />}
        keys={<TillKeys till={till} keyHeight={layout.keyHeight} />}
        footer={
          <DueFooter
            remark={kind === 'sale' || request.edit ? undefined : remark}
            saving={saving}
            failure={failure}
            onDone={done}
          />
        }
        details={<Details {...actions.photoOwner} keepDraft={actions.keepDraft} />}
        arrangement={layout.arrangement}
        roomy={layout.roomy}
      />
    </>
  );
}

function WithState({ request }: { request: EntryRequest }) {
  return (
    <SheetContext value={useNewSheet(request)}>
      <OpenSheet request={request} />
    </SheetContext>
  );
}

/** A sale, buy-in or trade-in. A stored one opens once its refunds and its stock are known. */
export function EntrySheet({ request }: { request: EntryRequest }) {
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(state => !!request.edit && !selectHistoryReady(state));
  if (!waiting) return <WithState request={request} />;
  const close = () => dispatch(closeEntry());
  return (
    <Sheet title="Edit" onClose={close}>
      <BackButton onPress={close} />
      <WaitingNotice />
    </Sheet>
  );
}
