import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  return <Screen title="Import" onBack={navigation.goBack} />;
}
