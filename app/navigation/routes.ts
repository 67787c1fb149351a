import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every tab's stack has every route, so a screen opens within the tab that the user is in. */
export type StackParams = {
  Search: undefined;
  Capture: undefined;
  Review: undefined;
  Settings: undefined;
  RecordDetail: { containerId: string };
  /** Capture for a scanned number. It returns to the previous screen after saving. */
  CaptureLabel: { labelNo: string; site?: string; shelf?: string };
  Locations: undefined;
  Site: { site: string };
  Shelf: { site: string; shelf: string };
  BulkMove: { containerIds: string[] };
  RecentlyDeleted: undefined;
  Stocktakes: undefined;
  Stocktake: { stocktakeId: string };
  /** With `labelNos`, prints those numbers instead of new sheets. */
  PrintLabels: { labelNos: string[] } | undefined;
  Export: undefined;
  Import: undefined;
  Backup: undefined;
  Server: undefined;
  FailedChanges: undefined;
};

export type TabParams = {
  SearchTab: NavigatorScreenParams<StackParams> | undefined;
  CaptureTab: NavigatorScreenParams<StackParams> | undefined;
  ReviewTab: NavigatorScreenParams<StackParams> | undefined;
  SettingsTab: NavigatorScreenParams<StackParams> | undefined;
};

/** `navigation` also accepts the tab routes, because an unhandled action reaches the parent. */
export type ScreenProps<Route extends keyof StackParams> = NativeStackScreenProps<
  StackParams & TabParams,
  Route
>;
