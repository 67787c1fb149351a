import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDetailTexts } from '@/domain/capture/detailFields';
import type { PhotoSuggestions } from '@/domain/capture/photoSuggestions';
import {
  type Container,
  getManualFields,
  UNDECIDED_REASONS,
  type UndecidedReason,
} from '@/domain/containers/container';
import type { RecordActions } from '@/hooks/record/useRecordActions';
import type { RecordConfirmation } from '@/hooks/record/useRecordConfirmation';

import { REASON_ICONS } from '../containers/reasonIcons';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { ConfirmSheet } from './ConfirmSheet';
import { DetailSheet } from './DetailSheet';
import { LabelNoSheet } from './LabelNoSheet';
import { LocationSheet } from './LocationSheet';
import type { RecordField } from './RecordTiles';

export type RecordSheetName = RecordField | 'labelNo' | 'confirm' | 'menu';

interface RecordSheetProps {
  name: RecordSheetName;
  container: Container;
  candidates: PhotoSuggestions['candidates'];
  actions: RecordActions;
  confirmation: RecordConfirmation;
  /** `null` closes the sheet. */
  onChangeSheet: (name: RecordSheetName | null) => void;
  onReprint: () => void;
}

/** The one sheet that is open on Record detail. */
export function RecordSheet(props: RecordSheetProps): ReactNode {
  const { name, container, candidates, actions, confirmation, onChangeSheet, onReprint } = props;
  const { t } = useTranslation();
  const closeSheet = (): void => onChangeSheet(null);

  function closeAndRun(run: () => void): void {
    closeSheet();
    run();
  }

  function selectStatus(reason: UndecidedReason | null): void {
    if (reason) void actions.markUndecided.run(reason);
    else if (container.status === 'undecided') void confirmation.request.run();
  }

  switch (name) {
    case 'menu':
      return (
        <Sheet title={container.labelNo} onClose={closeSheet}>
          <MenuGroup>
            <MenuRow
              icon="pricetag-outline"
              title={t('record.editLabelNo')}
              onPress={() => onChangeSheet('labelNo')}
            />
            <MenuRow
              icon="print-outline"
              title={t('record.reprint')}
              onPress={() => closeAndRun(onReprint)}
            />
            <MenuRow
              icon="trash-outline"
              tone="error"
              title={t('record.delete')}
              onPress={() => closeAndRun(actions.deleteRecord.run)}
            />
          </MenuGroup>
        </Sheet>
      );
    case 'labelNo':
      return (
        <LabelNoSheet
          currentLabelNo={container.labelNo}
          onSave={(labelNo) => actions.saveChanges({ labelNo })}
          onClose={closeSheet}
        />
      );
    case 'location':
      return (
        <LocationSheet location={container} onSave={actions.saveChanges} onClose={closeSheet} />
      );
    case 'status':
      return (
        <ChoiceSheet
          title={t('common.fields.status')}
          choices={[
            { value: null, icon: 'checkmark', title: t('record.confirmedChoice') },
            ...UNDECIDED_REASONS.map((reason) => ({
              value: reason,
              icon: REASON_ICONS[reason],
              title: t('record.undecidedNotice', { reason: t(`common.reasons.${reason}`) }),
            })),
          ]}
          selectedValue={container.undecidedReason}
          onSelect={selectStatus}
          onClose={closeSheet}
        />
      );
    case 'confirm':
      return (
        <ConfirmSheet
          container={container}
          candidates={candidates}
          confirmation={confirmation}
          onClose={closeSheet}
        />
      );
    default:
      return (
        <DetailSheet
          autoFocus
          title={t('record.editTitle', { labelNo: container.labelNo })}
          fields={[name]}
          baseTexts={formatDetailTexts(container)}
          candidates={candidates}
          manualFields={getManualFields(container)}
          suggestedFields={[]}
          onSave={actions.saveChanges}
          onClose={closeSheet}
        />
      );
  }
}
