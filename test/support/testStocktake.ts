import { createContainer, type NewContainer } from '@/domain/containers/containerChanges';
import type { LocationScope } from '@/domain/locations/locationScope';
import type { Register } from '@/services/register/registerTypes';
import { recordScan } from '@/services/stocktake/scanCommands';
import { finishStocktake, startStocktake } from '@/services/stocktake/stocktakeCommands';
import { findStocktake, listReportItems } from '@/services/stocktake/stocktakeQueries';

import { addContainer, createTestRegister } from './testRegister';

export const FIRST_SHELF = { site: 'Warehouse A', shelf: 'Shelf 1' };

/** D-000001 and D-000002 on `FIRST_SHELF`, D-000003 on another shelf, D-000004 at another site. */
export async function seedShelves(register: Register) {
  return {
    lease: await addContainer(register, { ...FIRST_SHELF, title: 'Lease', position: 'Top' }),
    invoices: await addContainer(register, { ...FIRST_SHELF, title: 'Invoices' }),
    minutes: await addContainer(register, { shelf: 'Shelf 2', title: 'Minutes' }),
    deeds: await addContainer(register, { site: 'Warehouse B', title: 'Deeds' }),
  };
}

/** Stores a container as sync does, which allows a number that is in use. */
export function addRemoteContainer(register: Register, values: Omit<NewContainer, 'id'>) {
  return register.write(async (transaction) => {
    const id = transaction.createId();
    const container = createContainer({ id, ...values }, transaction.timestamp);
    await transaction.storeEntities({ container: [container] }, 'remote');
    return container;
  });
}

export async function startTestStocktake(register: Register, scope: LocationScope = FIRST_SHELF) {
  const id = await register.write((transaction) => startStocktake(transaction, scope));
  const listItems = () => listReportItems(register.database, id);
  return {
    id,
    scanLabel: (labelNo: string) =>
      register.write((transaction) => recordScan(transaction, id, labelNo)),
    finish: () => register.write((transaction) => finishStocktake(transaction, id)),
    listItems,
    getCounts: async () => (await findStocktake(register.database, id))!.counts,
    getStatus: async (labelNo: string) =>
      (await listItems()).find((item) => item.labelNo === labelNo)?.status,
  };
}

/** A register with `seedShelves`, and a stocktake in progress. */
export async function setUpStocktake(scope?: LocationScope) {
  const register = await createTestRegister();
  const containers = await seedShelves(register);
  return { register, ...containers, stocktake: await startTestStocktake(register, scope) };
}
