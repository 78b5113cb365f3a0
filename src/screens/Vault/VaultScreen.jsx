import {useCallback, useDeferredValue, useMemo, useState} from 'react';

import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SearchHeader from '../../components/SearchHeader';
import ExportSheet from '../VaultImport/ExportSheet';
import Shelf from './shelf/Shelf';
import {DEFAULT_VIEW} from './shelf/shelfView';
import SyncStatusBar from './shelf/SyncStatusBar';
import {useAndroidBack} from './useAndroidBack';
import {useSyncWhileFocused} from './useSyncWhileFocused';
import VaultBoundary from './VaultBoundary';

/** The Scan tab: the hub of the Vault and the Dupe Finder. */
export default function VaultScreen() {
  useSyncWhileFocused();
  const [isSearching, setIsSearching] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const [view, setView] = useState(DEFAULT_VIEW);
  const [searchText, setSearchText] = useState('');
  // Typing stays responsive while a large shelf is searched.
  const deferredSearchText = useDeferredValue(searchText);
  const searchedView = useMemo(
    () => ({...view, searchText: deferredSearchText}),
    [view, deferredSearchText],
  );
  const changeView = useCallback(
    changes => setView(previousView => ({...previousView, ...changes})),
    [],
  );

  const closeSearch = useCallback(() => {
    setIsSearching(false);
    setSearchText('');
  }, []);
  useAndroidBack(isSearching, closeSearch);

  const searchHeader = (
    <SearchHeader
      placeholder="Search your Vault"
      text={searchText}
      onChangeText={setSearchText}
      onBack={closeSearch}
    />
  );
  return (
    <Screen
      title="Vault"
      header={isSearching ? searchHeader : null}
      actions={
        <>
          <IconButton
            icon="magnify"
            label="Search your Vault"
            onPress={() => setIsSearching(true)}
          />
          <IconButton
            icon="tray-arrow-up"
            label="Export"
            onPress={() => setIsExporting(true)}
          />
        </>
      }>
      <VaultBoundary>
        <Shelf
          view={searchedView}
          hasOverview={!isSearching}
          onChangeView={changeView}
        />
        <SyncStatusBar />
        {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
      </VaultBoundary>
    </Screen>
  );
}
