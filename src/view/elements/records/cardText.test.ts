import { cardDetails, gradeText } from './cardText';

test.each([
  ['PSA 9', 'PSA 9', '#4'],
  ['1st Edition, bgs 9.5, Japanese', 'bgs 9.5', '1st Edition, Japanese · #4'],
  ['PSA 10.0 GEM - MT', 'PSA 10.0', 'GEM - MT · #4'],
  ['CGC10 Pristine', 'CGC10', 'Pristine · #4'],
  ['Tag Team, Ace Spec', 'LP', 'Tag Team, Ace Spec · #4'],
  ['Ace 12/100', 'LP', 'Ace 12/100 · #4'],
  [undefined, 'LP', '#4'],
])('a card whose variant is %s leads with %s', (variant, grade, details) => {
  const card = {
    name: 'Portgas D. Ace 2',
    variant,
    condition: 'LP',
    number: '4',
    setName: null,
  } as const;
  expect([gradeText(card), cardDetails(card)]).toEqual([grade, details]);
});

test('a grade may be in the name', () => {
  expect(gradeText({ name: 'Gengar Fossil PSA 8', condition: 'NM' })).toBe('PSA 8');
});
