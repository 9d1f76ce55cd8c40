import { Card } from '../../../design-system/components/Card';
import { useLedger } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { isLive, kindLabels, type InventoryItem } from '../../../shared/ledger/model/records';
import { photosOf } from '../../../shared/ledger/photos/photos';
import { Thumbnails } from './Thumbnails';

/** The photos of the deal that a card came from, if it has any. */
export function DealPhotos({ item }: { item: InventoryItem }) {
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const deal = ledger.deals.get(item.dealId ?? '');
  const photos = deal && isLive(deal) ? photosOf(ledger, deal.id) : [];
  if (!deal || photos.length === 0) return null;
  const noun = kindLabels[deal.kind];
  return (
    <Card title={`Photos of the ${noun.toLowerCase()}`}>
      <Thumbnails
        photos={photos}
        noun={`${noun} photo`}
        onOpen={photoId =>
          navigation.push('PhotoViewer', { photoId, ownerId: deal.id, borrowed: true })
        }
      />
    </Card>
  );
}
