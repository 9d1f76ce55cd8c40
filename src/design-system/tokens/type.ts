/** Each weight is a font of its own, by PostScript name, which every platform resolves alike. */
export const faces = {
  regular: 'DMSans-Regular',
  semibold: 'DMSans-SemiBold',
  bold: 'DMSans-Bold',
  heavy: 'DMSans-ExtraBold',
} as const;

const style = (size: number, line: number, face: keyof typeof faces, tracking = 0) => ({
  size,
  line,
  face,
  tracking,
});

export const typeScale = {
  metric: style(32, 40, 'heavy', -0.4),
  figure: style(26, 34, 'heavy', -0.3),
  heading: style(20, 28, 'heavy', -0.2),
  amount: style(18, 24, 'bold', -0.1),
  header: style(17, 24, 'heavy'),
  title: style(16, 22, 'semibold'),
  action: style(16, 22, 'bold'),
  input: style(16, 22, 'regular'),
  strong: style(14, 20, 'bold'),
  body: style(14, 20, 'regular'),
  label: style(13, 18, 'semibold'),
  small: style(12, 16, 'regular'),
  caption: style(11, 14, 'bold'),
  overline: style(11, 14, 'heavy', 0.8),
};

export type TypeName = keyof typeof typeScale;
