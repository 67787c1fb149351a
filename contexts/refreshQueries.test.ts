import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refreshQueries } from './refreshQueries';

it('replaces a first read that started before the change', async () => {
  const queryClient = new QueryClient();
  let storedValue = 'old';
  const queryFn = () => {
    const value = storedValue;
    return new Promise((resolve) => setImmediate(() => resolve(value)));
  };
  const observer = new QueryObserver(queryClient, { queryKey: ['register', 'value'], queryFn });
  observer.subscribe(() => undefined);

  storedValue = 'new';
  await refreshQueries(queryClient, 'register');

  expect(observer.getCurrentResult().data).toBe('new');
});
