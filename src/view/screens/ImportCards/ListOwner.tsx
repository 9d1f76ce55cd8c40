import { Notice } from '../../../design-system/components/Notice';
import type { ListOutcome } from '../../../shared/ledger/exchange/stockList/outcome';
import type { StockList } from '../../../shared/ledger/exchange/stockList/reading/stockList';
import type { ImportValues } from '../../../shared/ledger/stockForms/importForm';
import type { ListPreview } from '../../../shared/redux/stock/importThunks';
import { OwnerFields } from '../../elements/forms/OwnerFields';

interface Props {
  preview: ListPreview;
  outcome: ListOutcome;
  ownerRate: string;
  problem: string | undefined;
  onChange: (values: Partial<ImportValues>) => void;
  onReread: (list: StockList) => void;
}

/** The owner of a consigned list. Another owner has other cards here, so the list is compared again. */
export function ListOwner({ preview, outcome, ownerRate, problem, onChange, onReread }: Props) {
  const { list, match } = preview;
  const owner = list.owner ?? '';
  return (
    <>
      <OwnerFields
        offer="I sell them for someone else"
        values={{ owner, ownerRate }}
        error={ownerRate === '' ? undefined : problem}
        onChange={typed => {
          onChange({ ownerRate: typed.ownerRate });
          if (typed.owner !== owner) onReread({ ...list, owner: typed.owner });
        }}
      />
      {match.likelyOwner !== undefined && (
        <Notice
          tone="warning"
          message={`You hold some of these cards for ${match.likelyOwner}. If this is their list, give its owner.`}
        />
      )}
      {match.owner !== undefined && outcome.heldCopies > 0 && (
        <Notice message="The cards that are already here keep their percentage." />
      )}
    </>
  );
}
