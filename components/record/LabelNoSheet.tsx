import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseLabelNo } from '@/domain/labels/parseLabelNo';
import { useLabelNoCheck } from '@/hooks/capture/useLabelNoCheck';
import { useAction } from '@/hooks/useAction';
import { formatErrorMessage } from '@/locales/formatMessages';

import { LabelScanOverlay } from '../camera/LabelScanOverlay';
import { EditSheet } from '../capture/EditSheet';
import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';

interface LabelNoSheetProps {
  currentLabelNo: string;
  onSave: (labelNo: string) => Promise<void>;
  onClose: () => void;
}

export function LabelNoSheet({ currentLabelNo, onSave, onClose }: LabelNoSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const { checkLabelNo, restoreSheet } = useLabelNoCheck(onClose);
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    defaultValues: { labelNoText: currentLabelNo },
  });
  const { isDirty } = formState;

  async function saveLabelNo({ labelNoText }: { labelNoText: string }): Promise<void> {
    const labelNo = parseLabelNo(labelNoText);
    if (!labelNo) return setError('labelNoText', { message: 'invalidLabelNo' });
    if (!isDirty || labelNo === currentLabelNo) return onClose();
    try {
      if (!(await checkLabelNo(labelNo))) return;
      await onSave(labelNo);
      onClose();
    } catch (error) {
      setError('labelNoText', { message: formatErrorMessage(error, t) });
    }
  }
  const save = useAction(() => handleSubmit(saveLabelNo)());

  return (
    <>
      <EditSheet title={t('record.editLabelNo')} isDirty={isDirty} save={save} onClose={onClose}>
        <FormTextField
          autoFocus
          selectTextOnFocus
          control={control}
          name="labelNoText"
          label={t('common.fields.labelNo')}
          hint={t('record.labelNoHint')}
          inputMode="numeric"
          trailing={
            <IconButton
              icon="scan-outline"
              label={t('capture.labelNo.scan')}
              onPress={() => setIsScanning(true)}
            />
          }
          onSubmitEditing={() => void save.run()}
        />
      </EditSheet>
      {isScanning && (
        <LabelScanOverlay
          onLabelScanned={(labelNo) =>
            setValue('labelNoText', labelNo, { shouldDirty: true, shouldValidate: true })
          }
          onClose={() => setIsScanning(false)}
        />
      )}
      {restoreSheet}
    </>
  );
}
