import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Stocktake } from '@/domain/stocktake/stocktake';
import { useAction } from '@/hooks/useAction';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import { findContainersByLabelNos } from '@/services/containers/containerQueries';
import { chooseScannedContainer } from '@/services/stocktake/scanCommands';

import { ContainerRow } from '../containers/ContainerRow';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryFallback';
import { Sheet } from '../ui/Sheet';

interface ChooseRecordSheetProps {
  stocktake: Stocktake;
  labelNo: string;
  onClose: () => void;
}

/** Asks which of the records that share `labelNo` was scanned. */
export function ChooseRecordSheet({
  stocktake,
  labelNo,
  onClose,
}: ChooseRecordSheetProps): ReactNode {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const query = useRegisterQuery(['scanCandidates', labelNo], (database) =>
    findContainersByLabelNos(database, [labelNo]),
  );
  const candidates = query.data?.filter(({ deleted }) => !deleted);

  const choose = useAction(async (containerId: string) => {
    await register.write((transaction) =>
      chooseScannedContainer(transaction, stocktake.id, containerId),
    );
    onClose();
  });

  return (
    <Sheet title={t('stocktake.chooseRecord')} onClose={onClose}>
      {!candidates && <QueryFallback query={query} />}
      {candidates?.length === 0 && <Notice message={t('stocktake.noCandidates')} />}
      {candidates?.map((candidate) => (
        <ContainerRow
          key={candidate.id}
          container={candidate}
          detail={candidate.propertyName}
          onPress={() => void choose.run(candidate.id)}
        />
      ))}
    </Sheet>
  );
}
