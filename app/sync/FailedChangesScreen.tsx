import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function FailedChangesScreen({ navigation }: ScreenProps<'FailedChanges'>): ReactNode {
  return <Screen title="FailedChanges" onBack={navigation.goBack} />;
}
