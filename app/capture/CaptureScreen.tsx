import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureFlow } from '@/components/capture/CaptureFlow';
import { SavedView } from '@/components/capture/SavedView';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import type { Container } from '@/domain/containers/container';
import { useCaptureSession } from '@/hooks/capture/useCaptureSession';

import type { ScreenProps } from '../navigation/routes';

export function CaptureScreen({ navigation }: ScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation();
  const { draftQuery, openNextDraft } = useCaptureSession();
  const [savedContainer, setSavedContainer] = useState<Container | null>(null);
  const openRecord = (containerId: string): void =>
    navigation.navigate('RecordDetail', { containerId });

  if (!draftQuery.data) {
    return (
      <Screen title={t('common.tabs.capture')}>
        <QueryFallback query={draftQuery} />
      </Screen>
    );
  }

  const { containerId } = draftQuery.data.draft;
  if (savedContainer?.id === containerId) {
    return (
      <SavedView savedContainer={savedContainer} onNext={openNextDraft} onOpenRecord={openRecord} />
    );
  }
  return (
    <CaptureFlow
      key={containerId}
      opened={draftQuery.data}
      previousContainerId={savedContainer?.id}
      onSaved={setSavedContainer}
      onStartOver={openNextDraft}
      onOpenRecord={openRecord}
    />
  );
}
