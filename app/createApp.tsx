import type { ComponentType, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PhotoProvider } from '@/contexts/PhotoContext';
import { SyncProvider } from '@/contexts/SyncContext';
import { createRuntimeLoader } from '@/services/appRuntime';
import type { AppServices } from '@/services/appServices';

import { AppNavigation } from './navigation/AppNavigation';
import { DisplayProvider } from './startup/DisplayProvider';
import { ErrorBoundary } from './startup/ErrorBoundary';
import { QueryProvider } from './startup/QueryProvider';
import { RuntimeProvider } from './startup/RuntimeProvider';

export function createApp(services: AppServices): ComponentType {
  const loadRuntime = createRuntimeLoader(services);

  return function App(): ReactNode {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DisplayProvider services={services}>
          <ErrorBoundary>
            <QueryProvider>
              <RuntimeProvider services={services} loadRuntime={loadRuntime}>
                <SyncProvider>
                  <PhotoProvider>
                    <AppNavigation />
                  </PhotoProvider>
                </SyncProvider>
              </RuntimeProvider>
            </QueryProvider>
          </ErrorBoundary>
        </DisplayProvider>
      </SafeAreaProvider>
    );
  };
}
