import { render, screen } from '@testing-library/react-native';

import { createRuntimeLoader } from '@/services/appRuntime';
import { createTestServices } from '@/test/support/createTestServices';

import { DisplayProvider } from './DisplayProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { QueryProvider } from './QueryProvider';
import { RuntimeProvider } from './RuntimeProvider';

function FailingScreen(): never {
  throw new Error('injected failure');
}

it('hides the splash screen when the first screen fails to render', async () => {
  // React logs an error that a boundary has caught.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createTestServices();

  render(
    <DisplayProvider services={services}>
      <ErrorBoundary>
        <QueryProvider>
          <RuntimeProvider services={services} loadRuntime={createRuntimeLoader(services)}>
            <FailingScreen />
          </RuntimeProvider>
        </QueryProvider>
      </ErrorBoundary>
    </DisplayProvider>,
  );
  await screen.findByRole('button', { name: 'Try again' });

  expect(services.system.isSplashScreenVisible).toBe(false);
});
