/** The address of `path` (such as '/catalog') on the backend, which also serves this page. */
export function backendUrl(path: string): string {
  return window.location.origin + path;
}
