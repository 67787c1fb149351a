import { readConfig } from './config';

const DATABASE_URL = 'postgres://tanafuda:secret@127.0.0.1/tanafuda';

it('listens on loopback by default', () => {
  expect(readConfig({ DATABASE_URL })).toMatchObject({ host: '127.0.0.1', port: 8787 });
});

it('takes HOST and PORT from the environment', () => {
  const config = readConfig({ DATABASE_URL, HOST: '::1', PORT: '9000' });

  expect(config).toMatchObject({ host: '::1', port: 9000 });
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'tanafuda'],
  ['HOST', ''],
  ['PORT', ''],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when it is %p', (name, value) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});

it('does not quote an invalid DATABASE_URL', () => {
  expect(() => readConfig({ DATABASE_URL: 'mysql://root:secret@db' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
