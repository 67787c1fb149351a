import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function ShelfScreen({ navigation }: ScreenProps<'Shelf'>): ReactNode {
  return <Screen title="Shelf" onBack={navigation.goBack} />;
}
