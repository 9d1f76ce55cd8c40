export function ShowsScreen() {
  return null;
}
