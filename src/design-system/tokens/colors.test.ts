import { palettes } from './colors';

/** As WCAG 2 defines it. */
function contrast(...pair) {
  const [dark, light] = pair
    .map(hex =>
      [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
        const part = parseInt(hex.slice(1 + 2 * at, 3 + 2 * at), 16) / 255;
        return sum + weight * (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4);
      }, 0),
    )
    .sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(Object.entries(palettes))('%s', (_, palette) => {
  test.each(['page', 'card', 'raised', 'well', 'control'])('text can be read on %s', ground => {
    const faint = ['ink', 'inkSoft', 'link', 'dangerInk', 'successInk'].filter(
      ink => contrast(palette[ink], palette[ground]) < 4.5,
    );
    expect(faint).toEqual([]);
  });

  test('a key or Close stands out from its sheet, and a chip’s edge is lighter than a field’s', () => {
    const { card, raised, control, controlLine, outline } = palette;
    for (const ground of [card, raised]) expect(contrast(control, ground)).toBeGreaterThan(1.12);
    expect(contrast(controlLine, card)).toBeLessThan(contrast(outline, card) / 2);
  });
});
