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

export function TabStack({ initialRouteName }: { initialRouteName: keyof StackParams }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Capture" component={CaptureScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="CaptureLabel" component={CaptureLabelScreen} />
      <Stack.Screen name="Locations" component={LocationsScreen} />
      <Stack.Screen name="Site" component={SiteScreen} />
      <Stack.Screen name="Shelf" component={ShelfScreen} />
      <Stack.Screen name="BulkMove" component={BulkMoveScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Stocktakes" component={StocktakesScreen} />
      <Stack.Screen name="Stocktake" component={StocktakeScreen} />
      <Stack.Screen name="PrintLabels" component={PrintLabelsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Server" component={ServerScreen} />
      <Stack.Screen name="FailedChanges" component={FailedChangesScreen} />
    </Stack.Navigator>
  );
}
