import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplaySettings } from '@/contexts/DisplaySettingsContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from '@/stores/displaySettingsStore';

import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ChoiceRow } from './ChoiceRow';

export function DeviceSection(): ReactNode {
  const { t } = useTranslation();
  const { recognizer, system } = useRuntime().services;
  const { language, appearance, saveSetting } = useDisplaySettings();

  return (
    <Section title={t('settings.sections.device')}>
      <MenuGroup>
        <MenuRow
          icon="scan-outline"
          title={t('settings.readingMethod')}
          subtitle={t(`settings.readingMethods.${recognizer.getMethod()}`)}
        />
        <ChoiceRow
          icon="language-outline"
          title={t('settings.language')}
          choices={LANGUAGE_SETTINGS.map((value) => ({
            value,
            title: t(`settings.languages.${value}`),
          }))}
          selectedValue={language}
          onSelect={(value) => saveSetting('language', value)}
        />
        <ChoiceRow
          icon="contrast-outline"
          title={t('settings.appearance')}
          choices={APPEARANCE_SETTINGS.map((value) => ({
            value,
            title: t(`settings.appearances.${value}`),
          }))}
          selectedValue={appearance}
          onSelect={(value) => saveSetting('appearance', value)}
        />
        <MenuRow
          icon="information-outline"
          title={t('settings.version')}
          value={system.appVersion}
        />
      </MenuGroup>
      <Notice icon="lock-closed-outline" message={t('settings.privacy')} />
    </Section>
  );
}
