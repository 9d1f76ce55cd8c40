export function usePremiumUpkeep(): void {}
