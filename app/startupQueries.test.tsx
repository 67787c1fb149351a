import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { renderApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';

async function explainQuery(connection, sql) {
  const parameters = Array(sql.split('?').length - 1).fill(null);
  const steps = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return steps.map((step) => step.detail);
}

it('scans neither the containers nor their lines at start-up', async () => {
  const services = createTestServices();
  const queries = [];
  services.databases.interceptStatement = (sql, databaseName) => {
    if (databaseName === 'register' && /^\s*SELECT/.test(sql)) queries.push(sql);
  };

  await renderApp({ services, seed: addContainer });
  await screen.findByText('Recent');

  const connection = services.databases.getConnection('register');
  const steps = (await Promise.all(queries.map((sql) => explainQuery(connection, sql)))).flat();
  const scans = steps.filter((step) => /^SCAN (containers|inventory_lines)/.test(step));
  expect(steps).not.toEqual([]);
  expect(scans).toEqual([]);
});
