import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function CaptureScreen({ navigation }: ScreenProps<'Capture'>): ReactNode {
  return <Screen title="Capture" onBack={navigation.goBack} />;
}
