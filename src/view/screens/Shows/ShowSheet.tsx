export function ShowSheet() {
  return null;
}
