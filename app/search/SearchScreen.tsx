import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  return <Screen title="Search" onBack={navigation.goBack} />;
}
