import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import {
  SERVER_VALIDATION_CODES,
  type ServerSettings,
  serverSettingsSchema,
} from '@/domain/sync/serverSettings';
import { getSyncFailure, type SyncFailure } from '@/domain/sync/syncFailure';
import { type Action, useAction } from '@/hooks/useAction';
import { type CheckedServer, checkServer } from '@/services/sync/checkServer';

import { useConnectServer } from './useServerConnection';

export type CheckResult = 'succeeded' | SyncFailure;

export interface ServerForm {
  control: Control<ServerSettings, unknown, ServerSettings>;
  isDirty: boolean;
  /** The outcome of the last ping, until a field changes. */
  checkResult: CheckResult | null;
  /** Clears `checkResult`, and cancels a ping in flight. */
  discardCheck(): void;
  focusAccessKey(): void;
  testConnection: Action<[]>;
  connect: Action<[]>;
}

const resolveSettings = zodResolver(serverSettingsSchema);

export function useServerForm(serverUrl: string | null, onConnected: () => void): ServerForm {
  const { t } = useTranslation();
  const { services, register, syncEngine } = useRuntime();
  const connectServer = useConnectServer();
  const [checkResult, setCheckResult] = useState<CheckResult | null>(null);
  const checkControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => checkControllerRef.current?.abort(), []);

  const form = useForm<ServerSettings, unknown, ServerSettings>({
    defaultValues: { serverUrl: serverUrl ?? '', accessKey: '' },
    resolver: async (...resolverArguments) => {
      const result = await resolveSettings(...resolverArguments);
      for (const error of [result.errors.serverUrl, result.errors.accessKey]) {
        const code = SERVER_VALIDATION_CODES.find((candidate) => candidate === error?.message);
        if (error && code) error.message = t(`sync.validation.${code}`);
      }
      return result;
    },
  });

  function discardCheck(): void {
    checkControllerRef.current?.abort();
    setCheckResult(null);
  }

  function showFailure(failure: SyncFailure): void {
    if (failure !== 'keyMissing') return setCheckResult(failure);
    form.setError('accessKey', { message: t('sync.failures.keyMissing') }, { shouldFocus: true });
  }

  /** Validates the fields and pings the server. `handleServer` runs when both succeed. */
  function submitSettings(handleServer: (server: CheckedServer) => unknown): Promise<unknown> {
    discardCheck();
    checkControllerRef.current = new AbortController();
    const { signal } = checkControllerRef.current;
    return form.handleSubmit(async (settings) => {
      Keyboard.dismiss();
      const server = await checkServer(services, register.database, settings, signal).catch(
        (error: unknown) => {
          // After an abort the user has edited or left the form, so the outcome is obsolete.
          if (!signal.aborted) showFailure(getSyncFailure(error));
        },
      );
      if (server) await handleServer(server);
    })();
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    checkResult,
    discardCheck,
    focusAccessKey: () => form.setFocus('accessKey'),
    testConnection: useAction(() =>
      submitSettings((server) => {
        setCheckResult('succeeded');
        // The server answers again, so ops that failed in transport need not wait for the backoff.
        if (server.relation === 'current') void syncEngine.syncNow();
      }),
    ),
    connect: useAction(() =>
      submitSettings(async (server) => {
        if (await connectServer(server)) onConnected();
      }),
    ),
  };
}
