import type { ComponentType, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PhotoProvider } from '@/contexts/PhotoContext';
import { createRuntimeLoader } from '@/services/appRuntime';
import type { AppServices } from '@/services/appServices';

import { AppNavigation } from './navigation/AppNavigation';
import { DisplayProvider } from './startup/DisplayProvider';
import { ErrorBoundary } from './startup/ErrorBoundary';
import { QueryProvider } from './startup/QueryProvider';
import { RuntimeProvider } from './startup/RuntimeProvider';
import { ForegroundSync } from './sync/ForegroundSync';

export function createApp(services: AppServices): ComponentType {
  const loadRuntime = createRuntimeLoader(services);

  // Defined here, outside React, because the OS can start the app without a screen.
  services.backgroundTask.defineHandler(async () => {
    const { syncEngine } = await loadRuntime();
    await syncEngine.syncNow();
  });

  return function App(): ReactNode {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DisplayProvider services={services}>
          <ErrorBoundary>
            <QueryProvider>
              <RuntimeProvider services={services} loadRuntime={loadRuntime}>
                <ForegroundSync />
                <PhotoProvider>
                  <AppNavigation />
                </PhotoProvider>
              </RuntimeProvider>
            </QueryProvider>
          </ErrorBoundary>
        </DisplayProvider>
      </SafeAreaProvider>
    );
  };
}
