import { releaseAddress } from './backend';

test.each(['', 'api.shop.example', 'http://api.shop.example', 'https://', 'https://a.example/?x'])(
  'a release is refused the address "%s"',
  address => expect(() => releaseAddress(address)).toThrow('Set RELEASE_ADDRESS'),
);

test('an address may have a port, a path and a last slash', () => {
  expect(releaseAddress('https://shop.example:8443/api/')).toBe('https://shop.example:8443/api');
});
