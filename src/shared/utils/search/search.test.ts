import fc from 'fast-check';
import { searchFor, searchKey } from './search';

const finds = (typed: string, ...fields: string[]) =>
  searchFor(typed).matches(searchKey(...fields));

test.each([
  ['blue eyes', 'Blue-Eyes White Dragon'],
  ['blueeyes', 'Blue-Eyes White Dragon'],
  ['dragon, blue', 'Blue-Eyes White Dragon'],
  ['mr mime', 'Mr. Mime'],
  ['mr.mime', 'Mr Mime'],
  ['mew two', 'Mewtwo'],
  ['base charizard', 'Charizard', 'Base Set'],
  ['charizard 4/102', 'Charizard', '#4/102'],
  ['100000', 'Borrowing 100,000 Arrows'],
  ['FLABEBE', 'Flabébé'],
  ['farfetch’d', "Farfetch'd"],
  ['nidoran♀\ufe0f', 'Nidoran ♀'],
  ['りざーどん', 'リザードンex'],
  ['ﾘｻﾞｰﾄﾞﾝ　ＥＸ', 'リザードンex'],
  ['カプコケコ', 'カプ・コケコ'],
  ['フシギナアメ', 'ふしぎなアメ'],
  ['?', 'Unown ?'],
  ['', 'Anything'],
])('%j finds %j', (typed, ...fields) => expect(finds(typed, ...fields)).toBe(true));

test.each([
  ['charizard jungle', 'Charizard', 'Base Set'],
  ['mewtwo', 'Mew', 'Two'],
  ['nidoran♀', 'Nidoran♂'],
  ['4/102', 'Mew 4', '102 left'],
  ['.*', 'Mr. Mime'],
  ['?', 'Unown !'],
])('%j does not find %j', (typed, ...fields) => expect(finds(typed, ...fields)).toBe(false));

test('a key starts with what was typed only by its first field', () => {
  const key = searchKey('Mr. Mime', null, 'Jungle');
  const starts = ['mr m', 'MRMIME', 'mime', 'mr mime j'].map(typed => searchFor(typed).starts(key));
  expect(starts).toEqual([true, true, false, false]);
});

test('every substring of a field finds it', () => {
  const text = fc.string({ unit: fc.constantFrom(..."aBé1 2-/.'’$\n\tざザ・♀ß´"), maxLength: 12 });
  fc.assert(
    fc.property(text, text, text, text, (before, typed, after, other) =>
      finds(typed, other, before + typed + after),
    ),
    { seed: 12, numRuns: 2000 },
  );
});
