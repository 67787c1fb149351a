import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return <Screen title="Settings" onBack={navigation.goBack} />;
}
