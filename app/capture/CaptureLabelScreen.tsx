import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/routes';

export function CaptureLabelScreen({ navigation }: ScreenProps<'CaptureLabel'>): ReactNode {
  return <Screen title="CaptureLabel" onBack={navigation.goBack} />;
}
