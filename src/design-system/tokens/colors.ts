const shared = {
  fill: '#2563EB',
  onFill: '#FFFFFF',
  gold: '#F6C453',
  onGold: '#050816',
  pillRim: 'rgba(246, 196, 83, 0.45)',
  dangerFill: '#DC2626',
  outline: '#64748B',
  hero: '#0F172A',
  onHero: '#FFFFFF',
  onHeroSoft: '#94A3B8',
  heroLine: '#272E3F',
  scrim: 'rgba(5, 8, 22, 0.65)',
  black: '#000000',
  clear: 'transparent',
};

const light = {
  ...shared,
  page: '#F5F7FB',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  well: '#EEF2F8',
  control: '#EEF2F8',
  controlLine: '#DCE3EE',
  line: '#ECECEE',
  ink: '#0B1220',
  inkSoft: '#526078',
  placeholder: '#526078',
  link: '#2563EB',
  idleTab: '#475569',
  goldRim: '#DFA62E',
  blueInk: '#1D4ED8',
  blueTint: '#E9EFFD',
  successInk: '#047857',
  successTint: '#ECFDF5',
  dangerInk: '#B91C1C',
  dangerTint: '#FEF2F2',
  warningInk: '#B45309',
  warningTint: '#FFFBEB',
  goldInk: '#B45309',
  goldTint: '#FEF6E5',
  goldBand: '#FCEBC2',
  heat1: '#E9EFFD',
  heat2: '#D5E1FB',
  heat3: '#BFD2F9',
  pieGreen: '#059669',
  pieBlue: '#2563EB',
  pieViolet: '#8B5CF6',
  pieGold: '#D97706',
  pieRose: '#E11D48',
  pieCyan: '#0891B2',
  pieSlate: '#64748B',
};

export type Palette = typeof light;
export type Shade = keyof Palette;
export type Scheme = 'light' | 'dark';

/** Each has an ink and the tint that it is readable on. */
export type Tone = 'blue' | 'success' | 'danger' | 'warning' | 'gold';

const dark: Palette = {
  ...shared,
  page: '#050816',
  card: '#0D172B',
  raised: '#111D34',
  well: '#081126',
  control: '#1B2843',
  controlLine: '#2D3C5B',
  line: '#252E40',
  ink: '#F8FAFC',
  inkSoft: '#A9B5C7',
  placeholder: '#94A3B8',
  link: '#60A5FA',
  idleTab: '#CBD5E1',
  goldRim: '#F6C453',
  blueInk: '#60A5FA',
  blueTint: '#152A50',
  successInk: '#10B981',
  successTint: '#0E343A',
  dangerInk: '#F87171',
  dangerTint: '#361F30',
  warningInk: '#F59E0B',
  warningTint: '#372F25',
  goldInk: '#F6C453',
  goldTint: '#373632',
  goldBand: '#453F30',
  heat1: '#12224A',
  heat2: '#152C60',
  heat3: '#183778',
  pieGreen: '#10B981',
  pieBlue: '#3B82F6',
  pieViolet: '#8B5CF6',
  pieGold: '#F6C453',
  pieRose: '#FB7185',
  pieCyan: '#22D3EE',
  pieSlate: '#94A3B8',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** The backdrop's two glows, upper left and middle right. */
export const glows: Record<Scheme, { color: string; opacity: number }[]> = {
  light: [
    { color: '#2563EB', opacity: 0.12 },
    { color: '#F6C453', opacity: 0.1 },
  ],
  dark: [
    { color: '#22D3EE', opacity: 0.22 },
    { color: '#8B5CF6', opacity: 0.2 },
  ],
};
