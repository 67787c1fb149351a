import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { SyncState } from '@/domain/sync/syncStatus';

export const SYNC_STATE_STYLES: Record<SyncState, { icon: IconName; tone: Tone }> = {
  stopped: { icon: 'alert-circle', tone: 'error' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  syncing: { icon: 'sync', tone: 'primary' },
  retrying: { icon: 'time-outline', tone: 'warning' },
  failedOps: { icon: 'warning-outline', tone: 'warning' },
  pending: { icon: 'cloud-upload-outline', tone: 'primary' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
};
