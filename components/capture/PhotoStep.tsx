import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { formatDetailTexts, listFilledFields } from '@/domain/capture/detailFields';
import type { DraftEditor } from '@/hooks/capture/useCaptureDraft';
import { useDraftInventory } from '@/hooks/capture/useDraftInventory';
import { useAction } from '@/hooks/useAction';
import { useCameraPermission } from '@/hooks/useCameraPermission';

import { PhotoSection } from '../photos/PhotoSection';
import { Notice } from '../ui/Notice';
import { DetailFields } from './DetailFields';
import { DraftSummary } from './DraftSummary';
import { InventoryList } from './InventoryList';

interface PhotoStepProps {
  editor: DraftEditor;
  isCameraInitiallyOpen: boolean;
  showsErrors: boolean;
}

export function PhotoStep({
  editor,
  isCameraInitiallyOpen,
  showsErrors,
}: PhotoStepProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const { draft, updateDraft, suggestions } = editor;
  const inventory = useDraftInventory(editor);
  const isCameraDenied = useCameraPermission().permission === 'denied';
  const openSettings = useAction(() => system.openSettings());

  return (
    <InventoryList inventory={inventory}>
      <DraftSummary labelNoText={editor.labelNoText} location={draft.location} />
      {isCameraDenied && (
        <Notice
          tone="warning"
          icon="camera-outline"
          message={t('capture.photos.denied')}
          action={{ label: t('common.camera.openSettings'), onPress: openSettings.run }}
        />
      )}
      <PhotoSection
        containerId={draft.containerId}
        canAddPhotos={!isCameraDenied}
        isCameraInitiallyOpen={isCameraInitiallyOpen}
        emptyTitle={t('capture.photos.emptyTitle')}
        emptyMessage={t('capture.photos.emptyMessage')}
      />
      <DetailFields
        baseTexts={formatDetailTexts(suggestions.values)}
        edits={draft.edits}
        candidates={suggestions.candidates}
        suggestedFields={listFilledFields(suggestions.values)}
        showsErrors={showsErrors}
        onEdit={(edits) => updateDraft((current) => ({ edits: { ...current.edits, ...edits } }))}
      />
    </InventoryList>
  );
}
