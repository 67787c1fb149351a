import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAX_FILE_MEGABYTES } from '@/domain/import/ledgerFileError';
import type { ImportFlow } from '@/hooks/import/useImportFlow';
import type { ImportHistory } from '@/hooks/import/useImportHistory';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { ScreenScroll } from '../ui/Screen';
import { RecentImports } from './RecentImports';
import { StepScreen } from './StepScreen';

interface FileStepProps {
  flow: ImportFlow;
  history: ImportHistory;
  onBack: () => void;
}

const FEATURES = [
  { name: 'asIs', icon: 'sparkles-outline' },
  { name: 'numbers', icon: 'pricetag-outline' },
  { name: 'safe', icon: 'shield-checkmark-outline' },
] as const;

export function FileStep({ flow, history, onBack }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const isFirstImport = history.query.data?.length === 0;
  return (
    <StepScreen
      step="file"
      refusal={flow.refusal}
      onBack={onBack}
      primaryAction={{
        label: t('importing.file.choose'),
        icon: 'folder-open-outline',
        onPress: flow.pickFile,
      }}
    >
      <ScreenScroll>
        <View style={styles.introduction}>
          <IconTile icon="grid-outline" tone="success" size={64} isRound />
          <AppText variant="section" role="heading" style={styles.centered}>
            {t('importing.file.title')}
          </AppText>
          <AppText variant="secondary" tone="muted" style={styles.centered}>
            {t('importing.file.formats', { maxMegabytes: MAX_FILE_MEGABYTES })}
          </AppText>
        </View>
        {isFirstImport ? (
          <MenuGroup>
            {FEATURES.map(({ name, icon }) => (
              <MenuRow
                key={name}
                icon={icon}
                title={t(`importing.file.${name}`)}
                subtitle={t(`importing.file.${name}Detail`)}
              />
            ))}
          </MenuGroup>
        ) : (
          <RecentImports history={history} />
        )}
      </ScreenScroll>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  centered: { textAlign: 'center' },
});
