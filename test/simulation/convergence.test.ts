import { ENTITY_TYPES } from '@/domain/sync/entities';

import { Simulation } from './simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const RUNS_PER_TEST = 50;

const seedRanges = Array.from({ length: Math.ceil(RUN_COUNT / RUNS_PER_TEST) }, (_, index) => [
  FIRST_SEED + index * RUNS_PER_TEST,
  FIRST_SEED + Math.min((index + 1) * RUNS_PER_TEST, RUN_COUNT) - 1,
]);

function sortById<Entity extends { id: string }>(entities: readonly Entity[]) {
  return [...entities].sort((left, right) => (left.id < right.id ? -1 : 1));
}

async function expectConvergence({ server, devices, log }: Simulation) {
  const serverEntities = server.getEntities();
  for (const device of devices) {
    const entities = await device.readEntities();
    for (const entityType of ENTITY_TYPES) {
      expect(entities[entityType]).toEqual(sortById<{ id: string }>(serverEntities[entityType]));
    }
    expect(await device.listOps()).toEqual([]);
    expect(device.status).toMatchObject({ failure: null, pendingCount: 0, failedCount: 0 });
  }
  for (const entityType of ['container', 'inventoryLine'] as const) {
    const ids = serverEntities[entityType].map((entity) => entity.id);
    expect(ids.sort()).toEqual(log.createdIds[entityType].sort());
  }
  expect(log.findLostEdits(serverEntities)).toEqual([]);
}

// The simulation starts every run itself, so the engines' own timers never fire.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.clearAllTimers());

it.each(seedRanges)(
  'converges with no duplicate and no lost edit, seeds %i to %i',
  async (firstSeed, lastSeed) => {
    for (let seed = firstSeed; seed <= lastSeed; seed++) {
      const simulation = new Simulation(seed);
      try {
        await simulation.run();
        await expectConvergence(simulation);
      } catch (error) {
        throw new Error(`SIMULATION_FIRST_SEED=${seed} fails: ${String(error)}`, { cause: error });
      } finally {
        await simulation.close();
      }
    }
  },
);
