import { z } from 'zod';

const DATABASE_URL_MESSAGE =
  'must be set to a PostgreSQL URL, such as postgres://user:password@127.0.0.1:5432/tanafuda';
const PORT_MESSAGE = 'must be an integer from 0 to 65535';

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  // An empty HOST would listen on every interface.
  HOST: z.string().min(1, 'must not be empty').default('127.0.0.1'),
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_MESSAGE)
    .transform(Number)
    .pipe(z.number().max(65_535, PORT_MESSAGE))
    .default(8787),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: string;
}

/** The error names each invalid variable but not its value, which may hold a password. */
export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const parsed = environmentSchema.safeParse(environment);
  if (!parsed.success) {
    const lines = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new Error(lines.join('\n'));
  }
  const { DATABASE_URL, HOST, PORT, LOG_LEVEL } = parsed.data;
  return { databaseUrl: DATABASE_URL, host: HOST, port: PORT, logLevel: LOG_LEVEL };
}
