import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactNode {
  return <Screen title="Export" onBack={navigation.goBack} />;
}
