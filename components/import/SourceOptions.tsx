import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { detectLayout, listHeaderCandidates, NO_HEADER_INDEX } from '@/domain/import/detectLayout';
import { type OpenLedger, selectSheet } from '@/hooks/import/useImportFlow';
import { createExcerpt } from '@/locales/formatImportMessages';

import { type Choice, ChoiceSheet } from '../ui/ChoiceSheet';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';

interface SourceOptionsProps {
  ledger: OpenLedger;
  onChange: (ledger: OpenLedger) => void;
}

/** The file, and which of its sheets and rows is read. */
export function SourceOptions({ ledger, onChange }: SourceOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [openChoice, setOpenChoice] = useState<'sheet' | 'headerRow' | null>(null);
  const { fileName, sheets, sheet, layout } = ledger;

  const formatHeaderRow = (rowIndex: number): string =>
    rowIndex === NO_HEADER_INDEX
      ? t('importing.columns.noHeader')
      : t('importing.row', { rowNumber: rowIndex + 1 });

  const listHeaderChoices = (): Choice<number>[] =>
    [NO_HEADER_INDEX, ...listHeaderCandidates(sheet)].map((rowIndex) => ({
      value: rowIndex,
      title: formatHeaderRow(rowIndex),
      subtitle: sheet.rows[rowIndex]
        ? createExcerpt(sheet.rows[rowIndex].filter(Boolean).join(' | '))
        : t('importing.columns.noHeaderDetail'),
    }));

  return (
    <>
      <MenuGroup>
        <MenuRow icon="document-text-outline" tone="success" title={fileName} />
        {sheets.length > 1 && (
          <MenuRow
            icon="albums-outline"
            title={t('importing.columns.sheet')}
            value={sheet.name}
            onPress={() => setOpenChoice('sheet')}
          />
        )}
        <MenuRow
          icon="reorder-three-outline"
          title={t('importing.columns.headerRow')}
          value={formatHeaderRow(layout.headerRowIndex)}
          onPress={() => setOpenChoice('headerRow')}
        />
      </MenuGroup>
      {openChoice === 'sheet' && (
        <ChoiceSheet
          title={t('importing.columns.sheet')}
          choices={sheets.map(({ name }, sheetIndex) => ({ value: sheetIndex, title: name }))}
          selectedValue={sheets.indexOf(sheet)}
          onSelect={(sheetIndex) => onChange(selectSheet(ledger, sheets[sheetIndex] ?? sheet))}
          onClose={() => setOpenChoice(null)}
        />
      )}
      {openChoice === 'headerRow' && (
        <ChoiceSheet
          title={t('importing.columns.headerRow')}
          choices={listHeaderChoices()}
          selectedValue={layout.headerRowIndex}
          onSelect={(rowIndex) => onChange({ ...ledger, layout: detectLayout(sheet, rowIndex) })}
          onClose={() => setOpenChoice(null)}
        />
      )}
    </>
  );
}
