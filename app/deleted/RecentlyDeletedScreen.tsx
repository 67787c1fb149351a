import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function RecentlyDeletedScreen({ navigation }: ScreenProps<'RecentlyDeleted'>): ReactNode {
  return <Screen title="RecentlyDeleted" onBack={navigation.goBack} />;
}
