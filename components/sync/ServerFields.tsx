import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { serverUrlSchema } from '@/domain/sync/serverSettings';
import { isKeyFailure } from '@/domain/sync/syncFailure';
import type { ServerForm } from '@/hooks/sync/useServerForm';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

const MASKED_KEY = '•'.repeat(16);

export function ServerFields({ form }: { form: ServerForm }): ReactNode {
  const { t } = useTranslation();
  const { serverUrl, failure } = useSyncStatus();
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const typedUrl = serverUrlSchema.safeParse(
    useWatch({ control: form.control, name: 'serverUrl' }),
  );
  const hasStoredKey = typedUrl.data === serverUrl && !isKeyFailure(failure);

  return (
    <>
      <FormTextField
        control={form.control}
        name="serverUrl"
        label={t('sync.form.serverUrl')}
        placeholder="https://sync.example.com"
        inputMode="url"
        autoCapitalize="none"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={form.discardCheck}
        onSubmitEditing={form.focusAccessKey}
      />
      <FormTextField
        control={form.control}
        name="accessKey"
        label={t('sync.form.accessKey')}
        placeholder={hasStoredKey ? MASKED_KEY : undefined}
        hint={hasStoredKey ? t('sync.form.storedKeyHint') : undefined}
        secureTextEntry={!isKeyVisible}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="go"
        onChangeText={form.discardCheck}
        onSubmitEditing={() => void form.connect.run()}
        trailing={
          <IconButton
            icon={isKeyVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isKeyVisible ? 'sync.form.hideKey' : 'sync.form.showKey')}
            onPress={() => setIsKeyVisible(!isKeyVisible)}
          />
        }
      />
    </>
  );
}
