import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactNode {
  return <Screen title="Review" onBack={navigation.goBack} />;
}
