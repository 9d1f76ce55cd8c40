const types = new Map([
  ['json', 'application/json'],
  ['csv', 'text/csv'],
  ['zip', 'application/zip'],
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['gif', 'image/gif'],
]);

/** The media type of a file that the app writes. */
export const typeOfFile = (name: string) =>
  types.get(name.slice(name.lastIndexOf('.') + 1)) ?? 'application/octet-stream';
