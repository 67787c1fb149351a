import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function RecordDetailScreen({ navigation }: ScreenProps<'RecordDetail'>): ReactNode {
  return <Screen title="RecordDetail" onBack={navigation.goBack} />;
}
