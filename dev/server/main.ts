import fastifyCors from '@fastify/cors';

import { verifyAccessKey } from '@/server/accessKeys';
import { readConfig } from '@/server/config';
import { runProgram } from '@/server/runProgram';
import { startServer } from '@/server/startServer';

import { TEST_ACCESS_KEY } from './testAccessKey';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

runProgram(async () => {
  // The test key is public, so HOST is ignored.
  const config = { ...readConfig(process.env), host: '127.0.0.1' };
  await startServer(config, {
    registerPlugins: async (server) => {
      await server.register(fastifyCors, { origin: PREVIEW_ORIGIN_PATTERN });
    },
    verifyAccessKey: async (database, accessKey) =>
      accessKey === TEST_ACCESS_KEY || verifyAccessKey(database, accessKey),
  });
  console.log(`Test access key: ${TEST_ACCESS_KEY}`);
});
