import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function PrintLabelsScreen({ navigation }: ScreenProps<'PrintLabels'>): ReactNode {
  return <Screen title="PrintLabels" onBack={navigation.goBack} />;
}
