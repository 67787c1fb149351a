import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { BackupScreen } from '../backup/BackupScreen';
import { CaptureScreen } from '../capture/CaptureScreen';
import { CaptureLabelScreen } from '../capture/CaptureLabelScreen';
import { RecentlyDeletedScreen } from '../deleted/RecentlyDeletedScreen';
import { ExportScreen } from '../export/ExportScreen';
import { ImportScreen } from '../import/ImportScreen';
import { PrintLabelsScreen } from '../labels/PrintLabelsScreen';
import { BulkMoveScreen } from '../locations/BulkMoveScreen';
import { LocationsScreen } from '../locations/LocationsScreen';
import { ShelfScreen } from '../locations/ShelfScreen';
import { SiteScreen } from '../locations/SiteScreen';
import { RecordDetailScreen } from '../record/RecordDetailScreen';
import { ReviewScreen } from '../review/ReviewScreen';
import { SearchScreen } from '../search/SearchScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { StocktakeScreen } from '../stocktake/StocktakeScreen';
import { StocktakesScreen } from '../stocktake/StocktakesScreen';
import { FailedChangesScreen } from '../sync/FailedChangesScreen';
import { ServerScreen } from '../sync/ServerScreen';
import type { StackParams, TabParams } from './routes';

const Stack = createNativeStackNavigator<StackParams & TabParams>();

/** With `getComponent` and inline requires, a screen's modules are evaluated when it first opens. */
export function TabStack({ initialRouteName }: { initialRouteName: keyof StackParams }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Capture" getComponent={() => CaptureScreen} />
      <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="RecordDetail" getComponent={() => RecordDetailScreen} />
      <Stack.Screen name="CaptureLabel" getComponent={() => CaptureLabelScreen} />
      <Stack.Screen name="Locations" getComponent={() => LocationsScreen} />
      <Stack.Screen name="Site" getComponent={() => SiteScreen} />
      <Stack.Screen name="Shelf" getComponent={() => ShelfScreen} />
      <Stack.Screen name="BulkMove" getComponent={() => BulkMoveScreen} />
      <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
      <Stack.Screen name="Stocktakes" getComponent={() => StocktakesScreen} />
      <Stack.Screen name="Stocktake" getComponent={() => StocktakeScreen} />
      <Stack.Screen name="PrintLabels" getComponent={() => PrintLabelsScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="Server" getComponent={() => ServerScreen} />
      <Stack.Screen name="FailedChanges" getComponent={() => FailedChangesScreen} />
    </Stack.Navigator>
  );
}
