import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { openDevice } from '../../../../test/device';
import { Shop } from '../../../../test/shop';
import { stamp } from '../../../shared/ledger/model/stamps';
import { fileNameOf } from '../../../shared/ledger/photos/photos';
import { storeTransaction } from '../../../shared/redux/ledger/recordThunks';
import { photoFiles } from '../../../shared/services/photos/files';
import { CardPicture } from './CardPicture';
import * as picture from './Picture';

test('a card’s picture is not drawn or read again as its row is, or as the app’s state moves on', async () => {
  const shop = new Shop();
  const [card, plain] = [shop.addItem(), shop.addItem()];
  const id = shop.newId();
  const file = { fileName: fileNameOf(id), width: 3, height: 4, dayKey: shop.today };
  shop.apply([
    [
      'photos',
      { ...stamp(id, undefined, shop.moment), ...file, ownerType: 'inventory', ownerId: card.id },
    ],
  ]);
  const app = await openDevice(shop.entries);
  const [drawn, read] = [jest.spyOn(picture, 'useMissing'), jest.spyOn(photoFiles, 'open')];
  const rows = () => (
    <Provider store={app}>
      <CardPicture itemId={card.id} />
      <CardPicture itemId={plain.id} />
    </Provider>
  );
  render(rows());
  await act(async () => undefined);
  expect(screen.getAllByTestId('card-picture', { includeHiddenElements: true })).toHaveLength(1);
  expect(drawn).toHaveBeenCalled();
  drawn.mockClear();

  screen.rerender(rows());
  await act(() => app.dispatch(storeTransaction(shop.input('sale', 100))));
  expect([drawn.mock.calls.length, read.mock.calls.length]).toEqual([0, 1]);
});
