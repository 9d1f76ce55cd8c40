export function RefundSheet() {
  return null;
}
