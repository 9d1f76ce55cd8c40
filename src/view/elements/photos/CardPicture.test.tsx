import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { Provider } from 'react-redux';
import { openDevice } from '../../../../test/device';
import { Shop } from '../../../../test/shop';
import { stamp } from '../../../shared/ledger/model/stamps';
import { fileNameOf } from '../../../shared/ledger/photos/photos';
import { storeTransaction } from '../../../shared/redux/ledger/recordThunks';
import { CardPicture } from './CardPicture';
import * as picture from './Picture';

test('a card’s picture is not drawn again as its row is, or as the app’s state moves on', async () => {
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
  const drawn = jest.spyOn(picture, 'useMissing');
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
  const image = screen.UNSAFE_getByType(Image);
  drawn.mockClear();

  screen.rerender(rows());
  await act(() => app.dispatch(storeTransaction(shop.input('sale', 100))));
  expect(drawn).not.toHaveBeenCalled();
  expect(screen.UNSAFE_getByType(Image) === image).toBe(true);
});
