import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportHistory } from '@/hooks/import/useImportHistory';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import type { ImportSummary } from '@/services/import/importHistory';

import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { QueryFallback } from '../ui/QueryFallback';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

export function RecentImports({ history }: { history: ImportHistory }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useTimestampFormat();
  const [openImport, setOpenImport] = useState<ImportSummary | null>(null);
  if (!history.query.data) return <QueryFallback query={history.query} />;

  function closeAndRun(action: (summary: ImportSummary) => void): void {
    setOpenImport(null);
    if (openImport) action(openImport);
  }

  return (
    <Section title={t('importing.history.title')}>
      <MenuGroup>
        {history.query.data.map((summary) => (
          <MenuRow
            key={summary.id}
            icon="document-text-outline"
            title={summary.fileName}
            subtitle={`${formatDateTime(summary.importedAt)} · ${t('common.containerCount', { count: summary.containerCount })}`}
            onPress={() => setOpenImport(summary)}
          />
        ))}
      </MenuGroup>
      {openImport && (
        <Sheet title={openImport.fileName} onClose={() => setOpenImport(null)}>
          <MenuGroup>
            {openImport.labelCount > 0 && (
              <MenuRow
                icon="print-outline"
                title={t('importing.result.printLabels', { count: openImport.labelCount })}
                onPress={() => closeAndRun(history.printLabels)}
              />
            )}
            <MenuRow
              icon="arrow-undo-outline"
              tone="error"
              title={t('importing.undo.action')}
              onPress={() => closeAndRun(history.undo)}
            />
          </MenuGroup>
        </Sheet>
      )}
    </Section>
  );
}
