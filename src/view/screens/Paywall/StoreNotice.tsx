import { Notice } from '../../../design-system/components/Notice';
import type { Tone } from '../../../design-system/tokens/colors';
import type { StoreOutcome } from '../../../shared/redux/session/premiumThunks';

const notices: Record<StoreOutcome, { message: string; tone: Tone }> = {
  active: { message: 'Your subscription is restored', tone: 'success' },
  pending: {
    message: 'The store has yet to approve the payment. Premium starts by itself once it does',
    tone: 'warning',
  },
  cancelled: { message: 'Purchase cancelled. You were not charged', tone: 'blue' },
  none: { message: 'No subscription found for this store account', tone: 'warning' },
  unavailable: { message: 'Store unavailable, try again later', tone: 'danger' },
};

export function StoreNotice({ outcome }: { outcome: StoreOutcome | undefined }) {
  return outcome ? <Notice {...notices[outcome]} /> : null;
}
