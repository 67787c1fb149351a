import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseLabelNo } from '@/domain/labels/parseLabelNo';
import type { ScanFeedback } from '@/hooks/useLabelScanner';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

export interface TypeNumberSheetProps {
  /** Never rejects. */
  onSubmit: (labelNo: string) => Promise<ScanFeedback>;
  onClose: () => void;
}

/** Stays open after each number, so that several can be typed in a row. */
export function TypeNumberSheet({ onSubmit, onClose }: TypeNumberSheetProps): ReactNode {
  const { t } = useTranslation();
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const { control, getValues, resetField, setError } = useForm({
    defaultValues: { labelText: '' },
  });

  function submitNumber(): void {
    const labelNo = parseLabelNo(getValues('labelText'));
    if (labelNo) {
      resetField('labelText');
      void onSubmit(labelNo).then(setFeedback);
    } else {
      setError('labelText', { message: 'invalidLabelNo' });
    }
  }

  return (
    <Sheet
      title={t('storeroom.typing.open')}
      onClose={onClose}
      footer={<Button label={t('storeroom.typing.submit')} onPress={submitNumber} />}
    >
      <Notice {...(feedback ?? { message: t('storeroom.typing.hint') })} />
      <FormTextField
        control={control}
        name="labelText"
        label={t('common.fields.labelNo')}
        autoFocus
        keyboardType="number-pad"
        submitBehavior="submit"
        onSubmitEditing={submitNumber}
      />
    </Sheet>
  );
}
