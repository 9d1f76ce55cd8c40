export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  field: 48,
  border: 1.5,
  tabBar: 64,
  /** The tab bar's width, where it stands upright. */
  tabRail: 76,
  /** The widest that a sheet or the tab bar gets. */
  sheet: 560,
  /** The widest that a one-column page gets. */
  column: 720,
  tablet: 744,
  low: 500,
} as const;
