export const shadows = {
  card: '0 4px 8px rgba(37, 99, 235, 0.1)',
  header: '0 6px 16px rgba(37, 99, 235, 0.16)',
  tabBar: '0 10px 20px rgba(37, 99, 235, 0.28)',
  floating: '0 8px 20px rgba(15, 23, 42, 0.15)',
} as const;
