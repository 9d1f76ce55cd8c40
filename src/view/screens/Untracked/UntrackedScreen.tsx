export function UntrackedScreen() {
  return null;
}
