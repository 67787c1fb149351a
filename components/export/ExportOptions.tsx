import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EXPORT_FORMATS, type ExportFormat } from '@/hooks/export/useExport';

import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { ScreenScroll } from '../ui/Screen';
import { Section } from '../ui/Section';

interface ExportOptionsProps {
  containerCount: number;
  format: ExportFormat;
  onSelectFormat: (format: ExportFormat) => void;
}

const FORMAT_STYLES = {
  csv: { icon: 'document-text-outline', tone: 'primary' },
  xlsx: { icon: 'grid-outline', tone: 'success' },
} as const;

export function ExportOptions(props: ExportOptionsProps): ReactNode {
  const { containerCount, format: selectedFormat, onSelectFormat } = props;
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <ListRow icon="cube-outline">
        <AppText variant="rowTitle">{t('exporting.scope', { count: containerCount })}</AppText>
        <AppText variant="caption" tone="muted">
          {t('exporting.privacy')}
        </AppText>
      </ListRow>
      <Section title={t('exporting.format')}>
        <MenuGroup>
          {EXPORT_FORMATS.map((format) => (
            <MenuRow
              key={format}
              {...FORMAT_STYLES[format]}
              title={t(`exporting.formats.${format}.title`)}
              subtitle={t(`exporting.formats.${format}.description`)}
              isChecked={format === selectedFormat}
              onPress={() => onSelectFormat(format)}
            />
          ))}
        </MenuGroup>
      </Section>
      {selectedFormat === 'csv' && <Notice message={t('exporting.csvHint')} />}
    </ScreenScroll>
  );
}
