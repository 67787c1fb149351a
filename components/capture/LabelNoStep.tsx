import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TYPOGRAPHY } from '@/constants/typography';
import { parseLabelNo } from '@/domain/labels/parseLabelNo';
import type { DraftEditor } from '@/hooks/capture/useCaptureDraft';
import type { LabelNoRefusal } from '@/hooks/capture/useDraftSubmission';

import { LabelScanOverlay } from '../camera/LabelScanOverlay';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ScreenScroll } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { PreviousContainer } from './PreviousContainer';

interface LabelNoStepProps {
  editor: DraftEditor;
  previousContainerId?: string;
  refusal: LabelNoRefusal | null;
  onSubmit: () => void;
  onLabelScanned: (labelNo: string) => void;
  onOpenRecord: (containerId: string) => void;
}

export function LabelNoStep({
  editor,
  previousContainerId,
  refusal,
  onSubmit,
  onLabelScanned,
  onOpenRecord,
}: LabelNoStepProps): ReactNode {
  const { t } = useTranslation();
  const { labelNoText, labelNoOffers } = editor;
  const { prefilledLabelNo, unusedPrintedLabelNo } = labelNoOffers ?? {};
  const [isScanning, setIsScanning] = useState(false);
  const setLabelNoText = (text: string): void => editor.updateDraft({ labelNoText: text });
  const labelNo = parseLabelNo(labelNoText);
  const typedHint = labelNo && labelNo !== labelNoText ? labelNo : undefined;
  const isPrefilled = labelNoText === prefilledLabelNo;
  const ownerId = refusal?.ownerId;
  const printedOffer = unusedPrintedLabelNo === labelNo ? null : unusedPrintedLabelNo;
  const nextOffer = refusal && prefilledLabelNo !== printedOffer ? prefilledLabelNo : null;

  const renderOffer = (offeredLabelNo: string, messageKey: 'usePrinted' | 'useNext'): ReactNode => (
    <Chip
      isActive
      icon="pricetag"
      label={t(`capture.labelNo.${messageKey}`, { labelNo: offeredLabelNo })}
      onPress={() => setLabelNoText(offeredLabelNo)}
    />
  );

  return (
    <ScreenScroll>
      <AppText variant="section">{t('capture.labelNo.prompt')}</AppText>
      <TextField
        selectTextOnFocus
        label={t('common.fields.labelNo')}
        value={labelNoText}
        hint={isPrefilled ? t('capture.labelNo.prefilledHint') : typedHint}
        error={refusal?.message}
        inputMode="numeric"
        style={styles.input}
        onChangeText={setLabelNoText}
        onSubmitEditing={() => onSubmit()}
      />
      {(printedOffer || nextOffer || ownerId) && (
        <ChipRow isWrapping>
          {printedOffer && renderOffer(printedOffer, 'usePrinted')}
          {nextOffer && renderOffer(nextOffer, 'useNext')}
          {ownerId && (
            <Chip
              icon="cube-outline"
              label={t('capture.labelNo.openOwner')}
              onPress={() => onOpenRecord(ownerId)}
            />
          )}
        </ChipRow>
      )}
      <Button
        isLarge
        variant="outline"
        icon="scan-outline"
        label={t('capture.labelNo.scan')}
        onPress={() => setIsScanning(true)}
      />
      {previousContainerId && (
        <PreviousContainer containerId={previousContainerId} onOpenRecord={onOpenRecord} />
      )}
      {isScanning && (
        <LabelScanOverlay onLabelScanned={onLabelScanned} onClose={() => setIsScanning(false)} />
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 76,
    fontFamily: TYPOGRAPHY.largeNumber.fontFamily,
    fontSize: 36,
    textAlign: 'center',
  },
});
