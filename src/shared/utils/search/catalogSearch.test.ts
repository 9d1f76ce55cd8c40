import fc from 'fast-check';
import sortBy from 'lodash-es/sortBy';
import { catalogOf } from '../../../../test/catalog';
import { searchFor } from './search';
import { searchKey } from './searchKey';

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
      ...Array.from({ length: 12 }, (_, at) => `Chara ${at}`),
      ...['Base Set', 'Jungle', '151'].map((set): [string, string] => ['Charizard', set]),
      ...['Fossil', '151'].map((set): [string, string] => ['Charmander', set]),
      ...['A', 'B', 'C', 'D'].map((set): [string, string] => ['Dark Charizard', set]),
    ]);
    expect(printed.names('char').slice(0, 3)).toEqual(['Charizard', 'Charmander', 'Chara 0']);
    expect(printed.names('chari')).toEqual(['Charizard', 'Dark Charizard']);
    expect(printed.names('base charizard')).toEqual(['Charizard']);
    expect(printed.names('char 151')).toEqual(['Charizard', 'Charmander']);
    expect(printed.names('charizard fossil')).toEqual([]);
  });

  test('a whole word is not crowded out by names that are printed more', () => {
    const often = Array.from({ length: 12 }, (_, at) => `Mewtwo ${at}`).flatMap(name =>
      ['A', 'B'].map((set): [string, string] => [name, set]),
    );
    expect(catalogOf([...often, 'Mew']).names('mew')[0]).toBe('Mew');
    expect(catalogOf(['Time Warp', 'Ho-Oh', 'Mew']).names('mew')).toEqual(['Mew']);
  });

  test('agree with a plain filter, sorted by rank and cut at 8', () => {
    const name = fc.string({ unit: fc.constantFrom(...'abcdAé -ザ'), minLength: 1, maxLength: 7 });
    fc.assert(
      fc.property(
        fc.array(name, { minLength: 1, maxLength: 700, size: 'max' }),
        fc.stringMatching(/^([abcdeざ]{2,4}|[abcdeざ]{1,3}( [abcd]{1,3}){1,2})$/),
        (names, typed) => {
          const { matches, rank } = searchFor(typed);
          const found = [...new Set(names.map(text => text.replace(/ +/g, ' ').trim()))]
            .map(text => ({ text, key: searchKey(text) }))
            .filter(({ key }) => matches(key));
          const expected = sortBy(found, [
            ({ key }) => rank(key),
            ({ key }) => key.spaced.trim(),
            'text',
          ])
            .slice(0, 8)
            .map(({ text }) => text);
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
