import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { ContainerSummary } from '@/domain/containers/container';
import { formatErrorMessage } from '@/locales/formatMessages';
import { findContainersByLabelNos } from '@/services/containers/containerQueries';
import { listContainersByIds } from '@/services/locations/locationQueries';

import { type LabelScanner, type ScanFeedback, useLabelScanner } from '../useLabelScanner';
import { REGISTER_QUERY_KEY } from '../useRegisterQuery';

export interface MoveSelection {
  /** The live containers to move, the latest addition first. */
  query: UseQueryResult<ContainerSummary[]>;
  /** Whether leaving would lose scanned or typed numbers. */
  hasAdditions: boolean;
  scanner: LabelScanner;
  /** Resolves to the feedback that it showed, and never rejects. */
  addLabelNo(labelNo: string): Promise<ScanFeedback>;
  removeContainer(containerId: string): void;
}

export function useMoveSelection(initialIds: readonly string[]): MoveSelection {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const [containerIds, setContainerIds] = useState(initialIds);
  // Several scans can complete between two renders.
  const latestIdsRef = useRef(initialIds);
  const scanner = useLabelScanner((labelNo) => void addLabelNo(labelNo));
  const query = useQuery({
    queryKey: [REGISTER_QUERY_KEY, 'moveSelection', containerIds],
    queryFn: () => listContainersByIds(register.database, containerIds),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });

  function replaceIds(newIds: readonly string[]): void {
    latestIdsRef.current = newIds;
    setContainerIds(newIds);
  }

  async function addContainers(labelNo: string): Promise<ScanFeedback> {
    const containers = await findContainersByLabelNos(register.database, [labelNo]);
    const liveIds = containers.filter(({ deleted }) => !deleted).map(({ id }) => id);
    if (liveIds.length === 0) {
      const outcome = containers.length === 0 ? 'unregistered' : 'deleted';
      return { tone: 'error', message: t(`stocktake.outcomes.${outcome}`, { labelNo }) };
    }
    if (liveIds.some((id) => latestIdsRef.current.includes(id))) {
      return { tone: 'warning', message: t('storeroom.move.alreadyListed', { labelNo }) };
    }
    replaceIds([...liveIds, ...latestIdsRef.current]);
    return liveIds.length === 1
      ? { tone: 'success', message: t('storeroom.move.added', { labelNo }) }
      : { tone: 'warning', message: t('storeroom.move.addedTwice', { labelNo }) };
  }

  async function addLabelNo(labelNo: string): Promise<ScanFeedback> {
    const feedback = await addContainers(labelNo).catch((error: unknown): ScanFeedback => ({
      tone: 'error',
      message: formatErrorMessage(error, t),
    }));
    scanner.showFeedback(feedback);
    return feedback;
  }

  const initialIdSet = new Set(initialIds);
  return {
    query,
    hasAdditions: containerIds.some((id) => !initialIdSet.has(id)),
    scanner,
    addLabelNo,
    removeContainer: (containerId) =>
      replaceIds(latestIdsRef.current.filter((id) => id !== containerId)),
  };
}
