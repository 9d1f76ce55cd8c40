import fc from 'fast-check';
import { indexCards, searchOf } from './catalogIndex';
import { compareText, foldText } from './text';

function catalogOf(rows: (string | [name: string, setName: string])[]) {
  const steps = indexCards(
    rows.map(row => {
      const [name, setName] = typeof row === 'string' ? [row, ''] : row;
      return { name, setName, game: 'Pokémon' };
    }),
  );
  let step = steps.next();
  while (!step.done) step = steps.next();
  return searchOf(step.value);
}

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
    ['// i', ['Fire // Ice']],
    ['100,0', ['Borrowing 100,000 Arrows']],
    ['“ach', ['"Ach! Hans, Run!"']],
    ['vetreidi', ['Jarl Vetreiði']],
    ['ﾘｻﾞｰ', ['リザードンex']],
    ['line b', ['Line Break']],
    ['__p', ['__proto__']],
    ['.*', []],
    ['ard\ncharm', []],
  ])('%j suggests %j', (typed, names) => expect(catalog.names(typed)).toEqual(names));

  test('agree with a plain filter: at most 8, distinct, prefixes first', () => {
    const text = (minLength, maxLength) =>
      fc.string({ unit: fc.constantFrom(...'abAé ザ'), minLength, maxLength }).map(s => `a${s}b`);
    fc.assert(
      fc.property(
        fc.array(text(0, 5), { minLength: 1, maxLength: 80, size: 'max' }),
        fc.string({ unit: fc.constantFrom(...'abeザ'), minLength: 2, maxLength: 3 }),
        (names, typed) => {
          const wanted = foldText(typed);
          const all = [...new Set(names.map(name => name.replace(/ +/g, ' ')))].sort(
            (a, b) => compareText(foldText(a), foldText(b)) || compareText(a, b),
          );
          const starting = all.filter(name => foldText(name).startsWith(wanted));
          const holding = all.filter(name => foldText(name).includes(wanted));
          const expected = [...new Set([...starting, ...holding])].slice(0, 8);
          expect(catalogOf(names).names(typed)).toEqual(expected);
        },
      ),
      { seed: 7, numRuns: 300 },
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
