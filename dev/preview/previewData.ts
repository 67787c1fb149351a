import { getLabelSerial } from '@/domain/labels/labelNo';
import type { AppServices } from '@/services/appServices';
import { getNextLabelNo } from '@/services/labels/nextLabelNo';
import { openRegister } from '@/services/register/openRegister';

import { storeSampleContainers } from '../sampleData/generateContainers';
import { useSimulationStore } from './simulationStore';

const PAGE_CACHE_SIZE_KIB = 512 * 1024;

/** Adds `sampleCount` generated records, numbered after the existing ones. */
export async function loadSampleRecords(services: AppServices, sampleCount: number): Promise<void> {
  if (!Number.isInteger(sampleCount) || sampleCount < 1) {
    throw new RangeError(`sampleCount must be a positive integer, received ${sampleCount}`);
  }
  const register = await openRegister(services);
  try {
    // Browser file access is slow; a large page cache keeps the transaction from spilling to it.
    await register.database.runScript(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KIB}`);
    const firstLabelNo = await getNextLabelNo(register);
    if (!firstLabelNo) throw new Error('The register has no unused label number');
    await storeSampleContainers(register, {
      containerCount: sampleCount,
      firstSerial: getLabelSerial(firstLabelNo),
    });
  } finally {
    await register.database.close();
  }
}

export async function erasePreviewData(): Promise<void> {
  // expo-sqlite keeps its databases in the origin private file system.
  const rootDirectory = await navigator.storage.getDirectory();
  for await (const entryName of rootDirectory.keys()) {
    await rootDirectory.removeEntry(entryName, { recursive: true });
  }
  localStorage.clear();
  useSimulationStore.setState(useSimulationStore.getInitialState());
}
