import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function StocktakeScreen({ navigation }: ScreenProps<'Stocktake'>): ReactNode {
  return <Screen title="Stocktake" onBack={navigation.goBack} />;
}
