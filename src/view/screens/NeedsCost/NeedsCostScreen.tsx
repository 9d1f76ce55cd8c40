export function NeedsCostScreen() {
  return null;
}
