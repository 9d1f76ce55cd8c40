import fc from 'fast-check';
import { utf8Of } from './bytes';
import { textOfUtf8 } from './utf8';

test('any text has the bytes that Node gives it, a torn emoji included', () => {
  const unit = fc.constantFrom('a', '\n', '%', 'é', 'ポ', '🔥', '\ud83d', '\udd25', '\ufeff');
  const holds = fc.property(fc.string({ unit }), text => {
    const bytes = Buffer.from(text);
    expect(utf8Of(text)).toBe(bytes.toString('latin1'));
    expect(textOfUtf8(utf8Of(text))).toBe(bytes.toString());
  });
  fc.assert(holds, { seed: 1 });
});

test('bytes in another encoding are refused', () => {
  expect(() => textOfUtf8('Pok\xe9mon')).toThrow(URIError);
});
