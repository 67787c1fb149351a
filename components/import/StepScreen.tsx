import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerFileError } from '@/domain/import/ledgerFileError';
import { formatRefusal } from '@/locales/formatImportMessages';

import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { StepHeader } from '../ui/StepHeader';

const STEPS = ['file', 'columns', 'preview'] as const;

interface StepScreenProps extends PropsWithChildren {
  step: (typeof STEPS)[number];
  refusal: LedgerFileError | null;
  primaryAction: ButtonProps;
  onBack: () => void;
}

/** The frame of a step. A refusal stands above the button that caused it, where it is in view. */
export function StepScreen(props: StepScreenProps): ReactNode {
  const { step, refusal, primaryAction, onBack, children } = props;
  const { t } = useTranslation();
  return (
    <Screen
      title={t('importing.title')}
      onBack={onBack}
      footer={
        <>
          {refusal && <Notice tone="error" message={formatRefusal(refusal, t)} />}
          <Button isLarge {...primaryAction} />
        </>
      }
    >
      <StepHeader
        titles={STEPS.map((name) => t(`importing.steps.${name}`))}
        currentIndex={STEPS.indexOf(step)}
      />
      {children}
    </Screen>
  );
}
