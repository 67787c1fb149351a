import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDetailTexts, listFilledFields } from '@/domain/capture/detailFields';
import type { PhotoSuggestions } from '@/domain/capture/photoSuggestions';
import { type Container, getManualFields } from '@/domain/containers/container';
import type { RecordConfirmation } from '@/hooks/record/useRecordConfirmation';

import { InventoryRow } from '../capture/InventoryRow';
import { AppText } from '../ui/AppText';
import { DetailSheet } from './DetailSheet';

interface ConfirmSheetProps {
  container: Container;
  candidates: PhotoSuggestions['candidates'];
  confirmation: RecordConfirmation;
  onClose: () => void;
}

/** Shows what an undecided record becomes, with its photos' suggestions filled in. */
export function ConfirmSheet({
  container,
  candidates,
  confirmation,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const { changes, lineTexts, confirmRecord } = confirmation;

  return (
    <DetailSheet
      title={t('record.confirmTitle')}
      saveLabel={t('record.confirm')}
      baseTexts={formatDetailTexts({ ...container, ...changes })}
      candidates={candidates}
      manualFields={getManualFields(container)}
      suggestedFields={listFilledFields(changes)}
      onSave={confirmRecord}
      onClose={onClose}
    >
      {lineTexts.length > 0 && <AppText variant="label">{t('record.confirmLines')}</AppText>}
      <View>
        {lineTexts.map((text, index) => (
          <InventoryRow
            key={text}
            isHighlighted
            isManual={false}
            text={text}
            index={index}
            lineCount={lineTexts.length}
          />
        ))}
      </View>
    </DetailSheet>
  );
}
