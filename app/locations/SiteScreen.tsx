import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function SiteScreen({ navigation }: ScreenProps<'Site'>): ReactNode {
  return <Screen title="Site" onBack={navigation.goBack} />;
}
