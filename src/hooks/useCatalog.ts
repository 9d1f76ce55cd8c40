import { useEffect } from 'react';
import { suggestNames } from '../shared/ledger/reports/usedNames';
import { loadCatalog } from '../shared/redux/catalog/catalogThunks';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectLedger } from '../shared/redux/ledger/selectors';

/** The installed catalog, read into memory once it is `wanted` if it is not there already. */
export function useCatalog(wanted: boolean) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (wanted) dispatch(loadCatalog());
  }, [dispatch, wanted]);
  return useAppSelector(state => (wanted ? state.catalog.search : null));
}

/** Up to 8 names, the seller's own among them. The first character starts the catalog loading. */
export function useCatalogNames(typed: string): string[] {
  const catalog = useCatalog(typed !== '');
  const ledger = useAppSelector(state => (typed === '' ? null : selectLedger(state)));
  return ledger ? suggestNames(ledger, catalog, typed) : [];
}

/** Up to 8 of the named card's sets that hold the typed text. */
export function useCatalogSets(name: string, typed: string): string[] {
  const catalog = useCatalog(name !== '');
  return catalog?.sets(name, typed) ?? [];
}
