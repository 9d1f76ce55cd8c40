import fc from 'fast-check';
import { catalogOf } from '../../../../test/catalog';
import { searchFor, searchKey } from './search';
import { compareText } from '../text';

describe('names', () => {
  const catalog = catalogOf([
    ...['Dark Charizard', 'Charmander', 'Charizard', 'Charizard', 'Pikachu', 'Mew ex', 'Mew EX'],
    ...['Flabébé', 'Nidoran♀', 'Nidoran♂', "Farfetch'd", 'Farfetch’d', 'N', 'Fire // Ice'],
    ...['Borrowing 100,000 Arrows', '"Ach! Hans, Run!"', 'Jarl Vetreiði', 'リザードンex'],
    ...['Line\nBreak', ' ', '__proto__'],
  ]);

  test.each([
    ['char', ['Charizard', 'Charmander', 'Dark Charizard']],
    ['  CHARM ', ['Charmander']],
    ['c', []],
    ['c ', []],
    ['ザ', []],
    ["''", []],
    ['flabebe', ['Flabébé']],
    ['nidoran♀', ['Nidoran♀']],
    ['farfetch’d', ["Farfetch'd"]],
    ['ew e', ['Mew EX', 'Mew ex']],
    ['ice fire', ['Fire // Ice']],
    ['//', ['Fire // Ice']],
    ['100,0', ['Borrowing 100,000 Arrows']],
    ['“ach! hans', ['"Ach! Hans, Run!"']],
    ['vetreidi', ['Jarl Vetreiði']],
    ['ﾘｻﾞｰ', ['リザードンex']],
    ['line b', ['Line Break']],
    ['__pro', ['__proto__']],
    ['.*', []],
    ['ardcharm', []],
    ['りざー', ['リザードンex']],
  ])('%j suggests %j', (typed, names) => expect(catalog.names(typed)).toEqual(names));

  test('the most printed come first, and a set narrows them', () => {
    const printed = catalogOf([
      ...Array.from({ length: 12 }, (_, at) => `Char ${at}`),
      ...['Base Set', 'Jungle', '151'].map((set): [string, string] => ['Charizard', set]),
      ...['Fossil', '151'].map((set): [string, string] => ['Charmander', set]),
      ...['A', 'B', 'C', 'D'].map((set): [string, string] => ['Dark Charizard', set]),
    ]);
    expect(printed.names('char').slice(0, 3)).toEqual(['Charizard', 'Charmander', 'Char 0']);
    expect(printed.names('chari')).toEqual(['Charizard', 'Dark Charizard']);
    expect(printed.names('base charizard')).toEqual(['Charizard']);
    expect(printed.names('char 151')).toEqual(['Charizard', 'Charmander']);
    expect(printed.names('charizard fossil')).toEqual([]);
  });

  test('agree with a plain filter: at most 8, prefixes, then substrings, then words', () => {
    const name = fc.string({ unit: fc.constantFrom(...'abcdAé -ザ'), minLength: 1, maxLength: 7 });
    fc.assert(
      fc.property(
        fc.array(name, { minLength: 1, maxLength: 700, size: 'max' }),
        fc.stringMatching(/^[abcdeざ]{2,4}( [abcd]{1,3})?$/),
        (names, typed) => {
          const { words, starts, matches } = searchFor(typed);
          const all = [...new Set(names.map(text => text.replace(/ +/g, ' ').trim()))]
            .map(text => ({ text, key: searchKey(text) }))
            .sort((a, b) => compareText(a.key, b.key) || compareText(a.text, b.text));
          const tiers = [starts, (key: string) => key.includes(words.join('')), matches];
          const found = tiers.flatMap(fits => all.filter(({ key }) => fits(key)));
          const expected = [...new Set(found)].slice(0, 8).map(({ text }) => text);
          expect(catalogOf(names).names(typed)).toEqual(expected);
        },
      ),
      { seed: 7, numRuns: 150 },
    );
  });
});

describe('sets', () => {
  const catalog = catalogOf([
    ['Charizard', 'Expedition Base Set'],
    ['Charizard', 'Jungle'],
    ['Charizard', 'Base Set'],
    ['Charizard', ''],
    ['Charizard', 'Évolutions'],
    ['Mew ex', '151'],
    ['Mew EX', 'Dragons Exalted'],
    ...Array.from({ length: 12 }, (_, at): [string, string] => ['Forest', `Set ${at + 10}`]),
  ]);

  test.each([
    ['Charizard', '', ['Base Set', 'Évolutions', 'Expedition Base Set', 'Jungle']],
    [' charizard', 'e', ['Évolutions', 'Expedition Base Set', 'Base Set', 'Jungle']],
    ['Charizard', 'BASE', ['Base Set', 'Expedition Base Set']],
    ['Mew ex', '', ['151']],
    ['mew ex', '', ['151', 'Dragons Exalted']],
    ['Chari', '', []],
    ['', '', []],
    ['Forest', '21', ['Set 21']],
  ])('of %j, with %j typed, are %j', (name, typed, sets) =>
    expect(catalog.sets(name, typed)).toEqual(sets),
  );

  test('stop at 8', () => expect(catalog.sets('Forest', '')).toHaveLength(8));
});
