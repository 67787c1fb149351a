import type { SeededRandom } from '@/dev/sampleData/seededRandom';
import { markContainersSeen } from '@/services/containers/containerCommands';
import { LabelNoInUseError } from '@/services/containers/containerErrors';
import { listInventoryLines } from '@/services/containers/containerQueries';
import { updateInventoryLine } from '@/services/containers/inventoryCommands';
import type { SyncDevice } from '@/test/support/syncDevice';
import { addContainer, editContainer } from '@/test/support/testRegister';

import type { EditLog } from './editLog';

export interface EditContext {
  device: SyncDevice;
  deviceIndex: number;
  random: SeededRandom;
  log: EditLog;
  createUniqueText(): string;
}

/** Two devices often choose the same number, because each takes its own next one. */
async function createContainer({ device, random, log, createUniqueText }: EditContext) {
  const lineTexts = Array.from({ length: random.nextInteger(0, 2) }, createUniqueText);
  const { id } = await addContainer(device.register, { title: createUniqueText() }, lineTexts);
  const lines = await listInventoryLines(device.register.database, id);
  log.createdIds.container.push(id);
  log.createdIds.inventoryLine.push(...lines.map((line) => line.id));
}

async function editContainerField(context: EditContext) {
  const { device, deviceIndex, random, log, createUniqueText } = context;
  const container = random.pickItem((await device.readEntities()).container);
  const field = random.pickItem(['title', 'propertyName', 'shelf', 'deleted'] as const);
  const value = field === 'deleted' ? !container.deleted : createUniqueText();
  try {
    await editContainer(device.register, container.id, { [field]: value });
    log.recordEdit(deviceIndex, container, field, value);
  } catch (error) {
    // The app refuses to restore a record whose number is live, so there is no edit to expect.
    if (!(error instanceof LabelNoInUseError)) throw error;
  }
}

async function editLineField({ device, deviceIndex, random, log, createUniqueText }: EditContext) {
  const { inventoryLine: lines } = await device.readEntities();
  if (lines.length === 0) return;
  const line = random.pickItem(lines);
  const field = random.pickItem(['text', 'deleted'] as const);
  const value = field === 'deleted' ? !line.deleted : createUniqueText();
  await device.register.write((transaction) =>
    updateInventoryLine(transaction, line.id, { [field]: value }),
  );
  log.recordEdit(deviceIndex, line, field, value);
}

async function markSeen({ device, random, log }: EditContext) {
  const { id } = random.pickItem((await device.readEntities()).container);
  await device.register.write(async (transaction) => {
    await markContainersSeen(transaction, [id]);
    log.recordSeen(id, transaction.timestamp);
  });
}

const EDITS = [
  createContainer,
  editContainerField,
  editContainerField,
  editContainerField,
  editLineField,
  editLineField,
  markSeen,
];

export async function makeRandomEdit(context: EditContext) {
  const { container: containers } = await context.device.readEntities();
  const makeEdit = containers.length === 0 ? createContainer : context.random.pickItem(EDITS);
  await makeEdit(context);
}
