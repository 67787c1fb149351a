/** Append only: a released migration never changes. */
export const PRIVATE_MIGRATIONS: readonly string[] = [];
