import { Platform } from 'react-native';
import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { jpegOf, PLACE, withLocation } from '../../../../test/pictures';
import { sharePicture } from './sharePicture';

const photo = { fileName: '5a1e0c2f-7b3d-4e68-9f14-000000000001.jpg', dayKey: '2027-01-06' };
const path = () => `${phone.documents}/photos/${photo.fileName}`;

describe.each(['ios', 'android'])('sharing a picture on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    phone.reset(platform);
    sheets.reset();
  });
  afterEach(() => jest.restoreAllMocks());

  test('sends its pixels without its location, and leaves the stored file alone', async () => {
    const original = withLocation(jpegOf('pixels'));
    phone.put(path(), original);
    await sharePicture(photo);
    const [{ bytes, ...file }] = sheets.sent;
    expect(file).toEqual({
      name: 'photo-2027-01-06-5a1e0c2f.jpg',
      type: 'image/jpeg',
      to: 'share',
    });
    expect([bytes.includes('pixels'), bytes.includes(PLACE)]).toEqual([true, false]);
    expect(phone.files.get(path())).toBe(original.toString('latin1'));
  });

  test('names a picture by what it really is', async () => {
    phone.put(path(), Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\0IEND\xaeB`\x82', 'latin1'));
    await sharePicture(photo);
    expect(sheets.sent).toMatchObject([
      { name: 'photo-2027-01-06-5a1e0c2f.png', type: 'image/png' },
    ]);
  });

  test.each([
    ['not on this device', () => {}],
    ['not cleared of location', () => phone.put(path(), `\0\0\0 ftypheic ${PLACE}`)],
    [
      'Free some space',
      () => {
        phone.put(path(), jpegOf('pixels'));
        phone.freeBytes = 0;
      },
    ],
  ])('sends nothing, and says "%s"', async (cause, arrange) => {
    arrange();
    await expect(sharePicture(photo)).rejects.toThrow(cause);
    expect(sheets.shared).toEqual([]);
  });
});
