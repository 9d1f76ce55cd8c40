import { useAppSelector } from '../../../shared/redux/hooks';

/** Where the card database stands, in a few words. */
export function useCatalogStatus(): string {
  return useAppSelector(({ catalog, settings }) => {
    if ('percent' in catalog.download) return 'Downloading…';
    if (catalog.stored === 'unreadable') return 'Could not be read';
    return settings.catalogVersion === null ? 'Not installed' : 'Installed';
  });
}
