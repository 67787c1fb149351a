import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  return <Screen title="Backup" onBack={navigation.goBack} />;
}
