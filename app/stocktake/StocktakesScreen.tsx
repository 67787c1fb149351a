import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function StocktakesScreen({ navigation }: ScreenProps<'Stocktakes'>): ReactNode {
  return <Screen title="Stocktakes" onBack={navigation.goBack} />;
}
