import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { LabelScanOverlay } from '@/components/camera/LabelScanOverlay';
import { FilterBar } from '@/components/search/FilterBar';
import { FirstRunState } from '@/components/search/FirstRunState';
import { NoMatchState } from '@/components/search/NoMatchState';
import { RegisterOverview } from '@/components/search/RegisterOverview';
import { SearchField } from '@/components/search/SearchField';
import { SearchResultList } from '@/components/search/SearchResultList';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { isWithinLength } from '@/domain/validation/fieldSchemas';
import { MAX_QUERY_LENGTH } from '@/domain/validation/limits';
import { useLabelLookup } from '@/hooks/search/useLabelLookup';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import { useSelection } from '@/hooks/search/useSelection';
import type { SearchRequest } from '@/services/search/searchContainers';

import type { ScreenProps } from '../navigation/routes';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<SearchRequest>({ query: '' });
  const [isScanning, setIsScanning] = useState(false);
  const isQueryValid = isWithinLength(request.query, MAX_QUERY_LENGTH);
  const search = useSearchResults(request, isQueryValid);
  const selection = useSelection();
  const { selectedIds } = selection;
  const isHome = !request.query.trim() && !request.site && !request.docType;

  const openContainer = (containerId: string): void =>
    navigation.navigate('RecordDetail', { containerId });
  const registerLabel = (labelNo: string): void => navigation.navigate('CaptureLabel', { labelNo });
  const lookUpLabel = useLabelLookup({
    onFound: openContainer,
    onAmbiguous: (labelNo) => setRequest({ query: labelNo }),
    onRegister: registerLabel,
  });

  function renderContent(): ReactNode {
    if (!isQueryValid) {
      return (
        <EmptyState
          icon="text-outline"
          tone="warning"
          title={t('common.validation.tooLong', { maxLength: MAX_QUERY_LENGTH })}
        />
      );
    }
    // An empty placeholder belongs to the previous request, and must not flash the first-run state.
    const isAwaitingHome = isHome && search.isPlaceholderData && search.data?.length === 0;
    // Rows that could not be refreshed may show an old location, so they are not kept.
    if (!search.data || search.isRefetchError || isAwaitingHome)
      return <QueryFallback query={search} />;
    if (search.data.length === 0) {
      return isHome ? (
        <FirstRunState
          onCapture={() => navigation.navigate('CaptureTab')}
          onImport={() => navigation.navigate('Import')}
        />
      ) : (
        <NoMatchState request={request} onChangeRequest={setRequest} onRegister={registerLabel} />
      );
    }
    const overview = (
      <RegisterOverview
        onOpenLocations={() => navigation.navigate('Locations')}
        onOpenStocktakes={() => navigation.navigate('Stocktakes')}
        onOpenReview={() => navigation.navigate('ReviewTab')}
      >
        <BackupReminder onPress={() => navigation.navigate('Backup')} />
      </RegisterOverview>
    );
    return (
      <SearchResultList
        request={request}
        results={search.data}
        selection={selection}
        header={isHome ? overview : null}
        onOpenContainer={openContainer}
        hasNextPageFailed={search.isFetchNextPageError}
        onLoadMore={() => void search.fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  return (
    <Screen
      title={t('common.appName')}
      titleVariant="wordmark"
      headerActions={
        <>
          <SyncIndicator onPress={() => navigation.navigate('Server')} />
          {selectedIds ? (
            <Button variant="text" label={t('common.cancel')} onPress={selection.endSelection} />
          ) : (
            Boolean(search.data?.length) && (
              <Button
                variant="text"
                label={t('search.select')}
                onPress={selection.startSelection}
              />
            )
          )}
        </>
      }
      footer={
        selectedIds && (
          <Button
            icon="swap-horizontal"
            label={
              selectedIds.length === 0
                ? t('search.selectHint')
                : t('storeroom.move.submit', { count: selectedIds.length })
            }
            isDisabled={selectedIds.length === 0}
            onPress={() => {
              selection.endSelection();
              navigation.navigate('BulkMove', { containerIds: [...selectedIds] });
            }}
          />
        )
      }
    >
      <View style={styles.controls}>
        <SearchField
          query={request.query}
          onChangeQuery={(query) => setRequest({ ...request, query })}
          onScan={() => setIsScanning(true)}
        />
        <FilterBar request={request} onChangeRequest={setRequest} />
      </View>
      {renderContent()}
      {isScanning && (
        <LabelScanOverlay onLabelScanned={lookUpLabel} onClose={() => setIsScanning(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
