/** The ledger's files as a seller knows them: "2027-01-09, inventory and 3 more". */
export function fileNamesText(names: readonly string[]): string {
  const named = names.slice(0, 2).map(name => name.replace('.jsonl', ''));
  return named.join(', ') + (names.length > 2 ? ` and ${names.length - 2} more` : '');
}
