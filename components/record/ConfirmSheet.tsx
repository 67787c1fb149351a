import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDetailTexts, listFilledFields } from '@/domain/capture/detailFields';
import type { PhotoSuggestions } from '@/domain/capture/photoSuggestions';
import { getSuggestedChanges } from '@/domain/capture/recordSuggestions';
import { getManualFields } from '@/domain/containers/container';
import type { ContainerWithLines } from '@/hooks/record/useContainer';
import { useUnaddedLines } from '@/hooks/record/useUnaddedLines';
import type { Confirmation } from '@/services/capture/recordCommands';

import { InventoryRow } from '../capture/InventoryRow';
import { AppText } from '../ui/AppText';
import { DetailSheet } from './DetailSheet';

interface ConfirmSheetProps {
  record: ContainerWithLines;
  suggestions: PhotoSuggestions;
  onConfirm: (confirmation: Confirmation) => Promise<void>;
  onClose: () => void;
}

/** Shows what an undecided record becomes, with its photos' suggestions filled in. */
export function ConfirmSheet({
  record,
  suggestions,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const { container } = record;
  const { values, candidates } = suggestions;
  const changes = getSuggestedChanges(container, values);
  const lineTexts = useUnaddedLines(record, suggestions.lineTexts);

  return (
    <DetailSheet
      title={t('record.confirmTitle')}
      saveLabel={t('record.confirm')}
      baseTexts={formatDetailTexts({ ...container, ...changes })}
      candidates={candidates}
      manualFields={getManualFields(container)}
      suggestedFields={listFilledFields(changes)}
      onSave={(manualValues) => onConfirm({ values, lineTexts, manualValues })}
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
