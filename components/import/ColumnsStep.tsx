import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COLUMN_TARGETS, isContentTarget } from '@/domain/import/columnTargets';
import type { SheetLayout } from '@/domain/import/ledgerTypes';
import {
  isUnmappedColumn,
  keepUnmappedColumns,
  setColumnTarget,
} from '@/domain/import/sheetLayout';
import type { ImportFlow, OpenLedger } from '@/hooks/import/useImportFlow';
import { formatColumnHeader, formatColumnTarget } from '@/locales/formatImportMessages';

import { AppText } from '../ui/AppText';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { MenuGroup } from '../ui/MenuGroup';
import { Notice } from '../ui/Notice';
import { ScreenScroll } from '../ui/Screen';
import { ColumnRow } from './ColumnRow';
import { SourceOptions } from './SourceOptions';
import { StepScreen } from './StepScreen';

export function ColumnsStep({ flow, ledger }: { flow: ImportFlow; ledger: OpenLedger }): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const setLayout = (layout: SheetLayout): void => flow.editLedger({ ...ledger, layout });

  const columns = ledger.layout.columns
    .map((column, index) => ({ column, index, title: formatColumnHeader(column.header, index, t) }))
    .filter(({ column }) => column.header !== '' || column.sample !== '');
  const unmappedTitles = columns
    .filter(({ column }) => isUnmappedColumn(column))
    .map(({ title }) => title);
  const hasContentColumn = columns.some(({ column }) => isContentTarget(column.target));
  const openColumn = columns.find(({ index }) => index === openIndex);

  return (
    <StepScreen
      step="columns"
      refusal={flow.refusal}
      onBack={flow.goBack}
      primaryAction={{
        label: t('common.next'),
        isDisabled: !hasContentColumn,
        onPress: () => flow.checkLedger(ledger),
      }}
    >
      <ScreenScroll>
        <SourceOptions ledger={ledger} onChange={flow.editLedger} />
        {!hasContentColumn && (
          <Notice tone="warning" message={t('importing.columns.nothingMapped')} />
        )}
        {hasContentColumn && unmappedTitles.length > 0 && (
          <Notice
            tone="warning"
            message={t('importing.columns.unmapped', {
              headers: unmappedTitles.join(t('importing.listSeparator')),
            })}
            action={{
              label: t('importing.columns.keep'),
              onPress: () => setLayout(keepUnmappedColumns(ledger.layout)),
            }}
          />
        )}
        <AppText variant="secondary" tone="muted">
          {t('importing.columns.hint')}
        </AppText>
        <MenuGroup>
          {columns.map(({ index, ...rowProps }) => (
            <ColumnRow key={index} {...rowProps} onPress={() => setOpenIndex(index)} />
          ))}
        </MenuGroup>
      </ScreenScroll>
      {openColumn && (
        <ChoiceSheet
          title={t('importing.columns.chooseTarget', { header: openColumn.title })}
          choices={COLUMN_TARGETS.map((value) => ({ value, title: formatColumnTarget(value, t) }))}
          selectedValue={openColumn.column.target}
          onSelect={(target) => setLayout(setColumnTarget(ledger.layout, openColumn.index, target))}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </StepScreen>
  );
}
