import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function BulkMoveScreen({ navigation }: ScreenProps<'BulkMove'>): ReactNode {
  return <Screen title="BulkMove" onBack={navigation.goBack} />;
}
