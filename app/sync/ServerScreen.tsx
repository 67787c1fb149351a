import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerFields } from '@/components/sync/ServerFields';
import { SyncOverview } from '@/components/sync/SyncOverview';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useDisconnectServer } from '@/hooks/sync/useServerConnection';
import { type CheckResult, useServerForm } from '@/hooks/sync/useServerForm';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import type { ScreenProps } from '../navigation/routes';

function CheckResultNotice({ result }: { result: CheckResult }): ReactNode {
  const { t } = useTranslation();
  // An error notice announces itself.
  useAnnouncement(result === 'succeeded' ? t('sync.form.testSucceeded') : null);
  if (result === 'succeeded') {
    return <Notice tone="success" message={t('sync.form.testSucceeded')} />;
  }
  return <Notice tone="error" message={t(`sync.failures.${result}`)} />;
}

export function ServerScreen({ navigation }: ScreenProps<'Server'>): ReactNode {
  const { t } = useTranslation();
  const { serverUrl } = useSyncStatus();
  const confirmDiscard = useDiscardConfirmation();
  const [isFinished, setIsFinished] = useState(false);
  const form = useServerForm(serverUrl, () => setIsFinished(true));
  const disconnect = useDisconnectServer(() => setIsFinished(true));

  usePreventRemove(form.isDirty && !isFinished, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  // An effect, so that the screen closes after the render that lifts the guard above.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const canSubmit = serverUrl === null || form.isDirty;

  return (
    <Screen
      title={t('sync.title')}
      onBack={navigation.goBack}
      footer={
        (canSubmit || form.checkResult) && (
          <>
            {form.checkResult && <CheckResultNotice result={form.checkResult} />}
            {canSubmit && (
              <Button
                isLarge
                label={t(serverUrl ? 'common.save' : 'sync.form.connect')}
                isLoading={form.connect.isRunning}
                isDisabled={form.testConnection.isRunning}
                onPress={form.connect.run}
              />
            )}
          </>
        )
      }
    >
      <ScreenScroll>
        {!serverUrl && (
          <ListRow icon="people-outline">
            <AppText variant="label">{t('sync.form.introTitle')}</AppText>
            <AppText variant="caption" tone="muted">
              {t('sync.form.intro')}
            </AppText>
          </ListRow>
        )}
        <SyncOverview
          onEnterKey={form.focusAccessKey}
          onOpenFailedChanges={() => navigation.navigate('FailedChanges')}
        />
        <ServerFields form={form} />
        <Button
          variant="outline"
          icon="pulse-outline"
          label={t('sync.form.test')}
          isLoading={form.testConnection.isRunning}
          isDisabled={form.connect.isRunning}
          onPress={form.testConnection.run}
        />
        <Notice icon="lock-closed-outline" message={t('sync.form.privacy')} />
        {serverUrl && (
          <Button
            variant="dangerText"
            icon="unlink-outline"
            label={t('sync.form.disconnect')}
            isLoading={disconnect.isRunning}
            onPress={disconnect.run}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
