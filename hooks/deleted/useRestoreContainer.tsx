import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RenumberSheet } from '@/components/deleted/RenumberSheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Container } from '@/domain/containers/container';
import { updateContainers } from '@/services/containers/containerCommands';
import { LabelNoInUseError } from '@/services/containers/containerErrors';
import { getNextLabelNo } from '@/services/labels/nextLabelNo';
import { showToast } from '@/stores/toasts';

export interface ContainerRestorer {
  /**
   * Confirms with a toast and resolves to true, or to false when the user declines to choose
   * another number. It rejects when the write fails, so call it inside `useAction`.
   */
  restoreContainer(container: Pick<Container, 'id' | 'labelNo'>): Promise<boolean>;
  /** Render it anywhere in the screen. */
  restoreSheet: ReactNode;
}

interface RenumberRequest {
  containerId: string;
  owner: Container;
  suggestedLabelNo: string | null;
  resolve(isRestored: boolean): void;
}

/** Restores a deleted container, and asks for another number when its own is in use. */
export function useRestoreContainer(): ContainerRestorer {
  const { t } = useTranslation();
  const { register } = useRuntime();
  const [request, setRequest] = useState<RenumberRequest | null>(null);

  async function restoreWithLabelNo(containerId: string, labelNo: string): Promise<void> {
    await register.write((transaction) =>
      updateContainers(transaction, [containerId], { deleted: false, labelNo }),
    );
    showToast({ message: t('storeroom.deleted.restored', { labelNo }), tone: 'success' });
  }

  const restoreContainer: ContainerRestorer['restoreContainer'] = async ({ id, labelNo }) => {
    try {
      await restoreWithLabelNo(id, labelNo);
      return true;
    } catch (error) {
      if (!(error instanceof LabelNoInUseError)) throw error;
      const suggestedLabelNo = await getNextLabelNo(register);
      return new Promise((resolve) =>
        setRequest({ containerId: id, owner: error.owner, suggestedLabelNo, resolve }),
      );
    }
  };

  function closeSheet(isRestored: boolean): void {
    request?.resolve(isRestored);
    setRequest(null);
  }

  return {
    restoreContainer,
    restoreSheet: request && (
      <RenumberSheet
        owner={request.owner}
        suggestedLabelNo={request.suggestedLabelNo}
        onSubmit={async (labelNo) => {
          await restoreWithLabelNo(request.containerId, labelNo);
          closeSheet(true);
        }}
        onClose={() => closeSheet(false)}
      />
    ),
  };
}
