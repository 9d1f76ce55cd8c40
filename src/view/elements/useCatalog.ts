export function useCatalogNames(_typed: string): string[] {
  return [];
}

export function useCatalogSets(_name: string, _typed: string): string[] {
  return [];
}
