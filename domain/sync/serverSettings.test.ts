import { serverSettingsSchema, serverUrlSchema } from './serverSettings';

const accessKeySchema = serverSettingsSchema.shape.accessKey;

it.each([
  ['https://sync.example.test', 'https://sync.example.test'],
  [' HTTPS://Sync.Example.test:443/ ', 'https://sync.example.test'],
  ['sync.example.test:8443/tanafuda/', 'https://sync.example.test:8443/tanafuda'],
  ['ｈｔｔｐｓ：／／ｓｙｎｃ．ｅｘａｍｐｌｅ．ｔｅｓｔ', 'https://sync.example.test'],
  ['http://localhost:8787', 'http://localhost:8787'],
  ['http://127.0.0.1:8787', 'http://127.0.0.1:8787'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
])('reads the URL %s as %s', (text, expectedUrl) => {
  expect(serverUrlSchema.parse(text)).toBe(expectedUrl);
});

it.each([
  ['', 'required'],
  ['http://sync.example.test', 'insecureUrl'],
  ['http://localhost.example.test', 'insecureUrl'],
  ['ftp://sync.example.test', 'invalidUrl'],
  ['https://', 'invalidUrl'],
  ['sync example', 'invalidUrl'],
  ['サーバー', 'invalidUrl'],
  ['https://user:secret@sync.example.test', 'invalidUrl'],
  ['https://sync.example.test/?key=1', 'invalidUrl'],
  ['https://sync.example.test/#top', 'invalidUrl'],
  [`https://sync.example.test/${'a'.repeat(200)}`, 'tooLong'],
])('refuses the URL %s as %s', (text, expectedCode) => {
  expect(serverUrlSchema.safeParse(text).error?.issues[0].message).toBe(expectedCode);
});

it('trims a pasted key', () => {
  expect(accessKeySchema.parse(' abc_123\n')).toBe('abc_123');
});

it.each(['two words', 'line\nbreak', 'キー'])('refuses %j, which no header can carry', (key) => {
  expect(accessKeySchema.safeParse(key).error?.issues[0].message).toBe('invalidAccessKey');
});
