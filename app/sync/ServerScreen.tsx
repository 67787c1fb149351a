import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function ServerScreen({ navigation }: ScreenProps<'Server'>): ReactNode {
  return <Screen title="Server" onBack={navigation.goBack} />;
}
