import fc from 'fast-check';
import sortBy from 'lodash-es/sortBy';
import { searchFor } from './search';
import { keyList, searchKey } from './searchKey';

const finds = (typed: string, ...fields: string[]) =>
  searchFor(typed).matches(searchKey(...fields));

test.each([
  ['blue eyes', 'Blue-Eyes White Dragon'],
  ['blueeyes', 'Blue-Eyes White Dragon'],
  ['dragon, blue', 'Blue-Eyes White Dragon'],
  ['mr mime', 'Mr. Mime'],
  ['mr.mime', 'Mr Mime'],
  ['mew two', 'Mewtwo'],
  ['hooh', 'Ethan’s Ho-Oh ex'],
  ['mrmi', 'Galarian Mr. Mime'],
  ['me wa', 'Time Warp'],
  ['fetchd', "Farfetch'd"],
  ['4/102', 'Charizard', '004/102'],
  ['psa 9', 'Charizard', '4/102', 'PSA 9'],
  ['psa 9', 'Charizard PSA9'],
  ['psa9', 'Charizard', 'PSA 9'],
  ['psa 1', 'Charizard', 'PSA 10'],
  ['psa 10', 'Charizard', 'PSA Gem Mint 10'],
  ['bgs 9,5', 'Charizard', 'BGS 9.5'],
  ['psa 9', 'Mew PSA 10', 'Lugia PSA 9'],
  ['psa 199', 'Charizard', '199/165', 'PSA 10'],
  ['ace 9', 'Ace Trainer', '69/98'],
  ['horizons 138', 'Ragavan', 'Modern Horizons 2', '138'],
  ['base charizard', 'Charizard', 'Base Set'],
  ['charizard 4/102', 'Charizard', '#4/102'],
  ['100000', 'Borrowing 100,000 Arrows'],
  ['FLABEBE', 'Flabébé'],
  ['farfetch’d', "Farfetch'd"],
  ['nidoran♀\ufe0f', 'Nidoran ♀'],
  ['りざーどん', 'リザードンex'],
  ['ﾘｻﾞｰﾄﾞﾝ　ＥＸ', 'リザードンex'],
  ['カプコケコ', 'カプ・コケコ'],
  ['カプコケコ', 'かがやくカプ・コケコ'],
  ['フシギナアメ', 'ふしぎなアメ'],
  ['?', 'Unown ?'],
  ['', 'Anything'],
])('%j finds %j', (typed, ...fields) => expect(finds(typed, ...fields)).toBe(true));

test.each([
  ['charizard jungle', 'Charizard', 'Base Set'],
  ['mewtwo', 'Mew', 'Two'],
  ['mew', 'Time Warp'],
  ['mew', 'Time-Warp'],
  ['onix', 'Dragon IX'],
  ['psa 9', 'Charizard', '199/165', 'PSA 10'],
  ['psa 9', 'Magneton', '9/102', 'PSA 10'],
  ['psa 9', 'Magneton 9/102 PSA10'],
  ['psa 10', 'Mewtwo', '10/102', 'PSA 1'],
  ['bgs 9.5', 'Mew', '95', 'BGS 9'],
  ['nidoran♀', 'Nidoran♂'],
  ['4/102', 'Mew 4', '102 left'],
  ['.*', 'Mr. Mime'],
  ['?', 'Unown !'],
])('%j does not find %j', (typed, ...fields) => expect(finds(typed, ...fields)).toBe(false));

test.each([
  ['mew', ['Mew ex', 'Mewtwo', 'Shining Mew', 'Armored Mewtwo', 'Somewhere', 'Me Want Cookie']],
  ['mrmime', ['Mr. Mime', 'Galarian Mr. Mime']],
  ['fire ice', ['Fire // Ice', 'Spitfire Iceberg', 'Ice and Fire', 'Firefly Police']],
])('%j ranks prefixes, substrings and the rest, with whole words first in each', (typed, names) => {
  const { matches, rank } = searchFor(typed);
  const found = [...names].reverse().filter(name => matches(searchKey(name)));
  expect(sortBy(found, name => rank(searchKey(name)))).toEqual(names);
});

test('a list of keys is searched as its keys are one by one', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab1 -?\nザ', 'psa '), maxLength: 5 });
  fc.assert(
    fc.property(fc.array(fc.array(text, { maxLength: 3 })), text, (records, typed) => {
      const keys = records.map(fields => searchKey(...fields));
      const { matches, placesIn } = searchFor(typed);
      expect(placesIn(keyList(keys))).toEqual(keys.flatMap((key, at) => (matches(key) ? at : [])));
    }),
    { seed: 5, numRuns: 1000 },
  );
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
