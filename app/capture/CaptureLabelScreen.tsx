import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureFlow } from '@/components/capture/CaptureFlow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import type { Container } from '@/domain/containers/container';
import { useCaptureSession } from '@/hooks/capture/useCaptureSession';
import { showToast } from '@/stores/toasts';

import type { ScreenProps } from '../navigation/routes';

export function CaptureLabelScreen({ navigation, route }: ScreenProps<'CaptureLabel'>): ReactNode {
  const { t } = useTranslation();
  const { draftQuery } = useCaptureSession(route.params);
  const [isSaved, setIsSaved] = useState(false);

  // The flow asks before the screen is left, so going back waits until it has unmounted.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function handleSaved({ labelNo }: Container): void {
    showToast({ message: t('capture.saved.toast', { labelNo }), tone: 'success' });
    setIsSaved(true);
  }

  if (isSaved || !draftQuery.data) {
    return (
      <Screen title={t('common.tabs.capture')} onBack={navigation.goBack}>
        {!isSaved && <QueryFallback query={draftQuery} />}
      </Screen>
    );
  }
  return (
    <CaptureFlow
      key={draftQuery.data.draft.containerId}
      opened={draftQuery.data}
      onSaved={handleSaved}
      onBack={navigation.goBack}
      onOpenRecord={(containerId) => navigation.push('RecordDetail', { containerId })}
    />
  );
}
