export const corners = {
  badge: 4,
  control: 12,
  small: 14,
  row: 16,
  card: 20,
  header: 22,
  hero: 24,
  sheet: 32,
  pill: 999,
} as const;
