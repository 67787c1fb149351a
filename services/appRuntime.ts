import type { AppServices } from './appServices';
import { openMigratedDatabase } from './database/openMigratedDatabase';
import type { Database } from './database/sqlTypes';
import { PRIVATE_MIGRATIONS } from './photos/privateMigrations';
import { openRegister } from './register/openRegister';
import type { Register } from './register/registerTypes';
import { SyncEngine } from './sync/syncEngine';

/** The injected services with the databases opened on them. */
export interface AppRuntime {
  services: AppServices;
  register: Register;
  privateDatabase: Database;
  syncEngine: SyncEngine;
}

async function openRuntime(services: AppServices): Promise<AppRuntime> {
  const register = await openRegister(services);
  try {
    const connection = await services.openDatabase('private');
    const privateDatabase = await openMigratedDatabase(connection, PRIVATE_MIGRATIONS);
    const syncEngine = await SyncEngine.open(services, register);
    return { services, register, privateDatabase, syncEngine };
  } catch (error) {
    await register.database.close();
    throw error;
  }
}

/**
 * Returns a function that opens the runtime once, so that the screens and the background task
 * share one connection. After a failure, the next call tries again.
 */
export function createRuntimeLoader(services: AppServices): () => Promise<AppRuntime> {
  let runtimePromise: Promise<AppRuntime> | null = null;
  return () => {
    runtimePromise ??= openRuntime(services).catch((error: unknown) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  };
}
