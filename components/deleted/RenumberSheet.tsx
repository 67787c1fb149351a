import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Container } from '@/domain/containers/container';
import { isFarAhead } from '@/domain/labels/labelRange';
import { parseLabelNo } from '@/domain/labels/parseLabelNo';
import { useAction } from '@/hooks/useAction';
import { useFarAheadConfirmation } from '@/hooks/useFarAheadConfirmation';
import { formatErrorMessage, formatTitle } from '@/locales/formatMessages';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface RenumberSheetProps {
  /** The live container that has the deleted one's number. */
  owner: Container;
  suggestedLabelNo: string | null;
  /** A rejection is shown beside the field. */
  onSubmit: (labelNo: string) => Promise<void>;
  onClose: () => void;
}

export function RenumberSheet(props: RenumberSheetProps): ReactNode {
  const { owner, suggestedLabelNo, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const confirmFarAhead = useFarAheadConfirmation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { labelText: suggestedLabelNo ?? '' },
  });

  const submit = useAction(() =>
    handleSubmit(async ({ labelText }) => {
      const labelNo = parseLabelNo(labelText);
      if (!labelNo) return setError('labelText', { message: 'invalidLabelNo' });
      const needsConfirmation = suggestedLabelNo !== null && isFarAhead(labelNo, suggestedLabelNo);
      if (needsConfirmation && !(await confirmFarAhead(labelNo, suggestedLabelNo))) return;
      await onSubmit(labelNo).catch((error: unknown) =>
        setError('labelText', { message: formatErrorMessage(error, t) }),
      );
    })(),
  );

  return (
    <Sheet
      title={t('storeroom.deleted.renumberTitle')}
      onClose={onClose}
      footer={
        <Button
          isLarge
          label={t('storeroom.deleted.restore')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <Notice
        tone="warning"
        message={t('storeroom.deleted.renumberMessage', {
          labelNo: owner.labelNo,
          title: formatTitle(owner.title, t),
        })}
      />
      <FormTextField
        control={control}
        name="labelText"
        label={t('common.fields.labelNo')}
        hint={t('storeroom.deleted.renumberHint')}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => void submit.run()}
      />
    </Sheet>
  );
}
