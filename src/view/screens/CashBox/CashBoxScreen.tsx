export function CashBoxScreen() {
  return null;
}
