export function ImportCardsScreen() {
  return null;
}
