import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function LocationsScreen({ navigation }: ScreenProps<'Locations'>): ReactNode {
  return <Screen title="Locations" onBack={navigation.goBack} />;
}
