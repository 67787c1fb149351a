import { splitIntoChunks } from '@/domain/collections';
import {
  type Container,
  SUGGESTED_FIELDS,
  type SuggestedField,
  UNDECIDED_TITLE,
} from '@/domain/containers/container';
import { createContainer } from '@/domain/containers/containerChanges';
import { LedgerFileError } from '@/domain/import/ledgerFileError';
import type { LedgerEntry, LedgerValues } from '@/domain/import/ledgerTypes';

import { updateContainers } from '../containers/containerCommands';
import { createLines } from '../containers/inventoryCommands';
import { type LabelNoSources, listNextLabelNos } from '../labels/nextLabelNo';
import type { Register, RegisterTransaction } from '../register/registerTypes';
import { type ReportProgress, scaleProgress } from '../reportProgress';
import { type ImportedContainer, insertImport } from './importHistory';
import { planImport, type PlannedEntry } from './planImport';

const PAGE_SIZE = 100;
/** The share of the progress bar for comparing the file with the register. */
const PLANNING_FRACTION = 0.1;

interface ImportRequest {
  fileName: string;
  entries: readonly LedgerEntry[];
  /** The `importKey`s of entries that differ from their record, and are added beside it. */
  separateKeys: ReadonlySet<string>;
}

type Addition = Extract<PlannedEntry, { outcome: 'new' | 'revived' }>;

/** The entries that an import adds. One that is added beside a record needs a number of its own. */
function selectAdditions(
  plan: readonly PlannedEntry[],
  separateKeys: ReadonlySet<string>,
): Addition[] {
  return plan.flatMap((planned): Addition[] => {
    if (planned.outcome === 'new' || planned.outcome === 'revived') return [planned];
    const { outcome, entry } = planned;
    const isSeparate = outcome === 'different' && separateKeys.has(entry.importKey);
    return isSeparate ? [{ outcome: 'new', entry, labelNo: null }] : [];
  });
}

/** An empty field stays open to recognition, and so does the default title. */
function listManualFields(values: LedgerValues): SuggestedField[] {
  return SUGGESTED_FIELDS.filter((field) =>
    field === 'dateSpan'
      ? values.yearFrom !== null || values.yearTo !== null
      : values[field] !== '' && values[field] !== UNDECIDED_TITLE,
  );
}

/** Passes over every `D-` number in the file, also those of rejected rows, which may follow later. */
async function listAssignableLabelNos(
  sources: LabelNoSources,
  entries: readonly LedgerEntry[],
  requiredCount: number,
): Promise<string[]> {
  const fileLabelNos = new Set(entries.map(({ labelNo }) => labelNo));
  const candidates = await listNextLabelNos(sources, requiredCount + fileLabelNos.size);
  return candidates.filter((labelNo) => !fileLabelNos.has(labelNo));
}

async function storeNewContainers(
  transaction: RegisterTransaction,
  numberedEntries: readonly { entry: LedgerEntry; labelNo: string }[],
): Promise<Container[]> {
  const records = numberedEntries.map(({ entry: { values, importKey, lineTexts }, labelNo }) => {
    const id = transaction.createId();
    const input = { ...values, id, labelNo, importKey, manualFields: listManualFields(values) };
    return {
      container: createContainer(input, transaction.timestamp),
      lines: createLines(
        transaction,
        id,
        lineTexts.map((text) => ({ text, manual: true })),
      ),
    };
  });
  const containers = records.map(({ container }) => container);
  await transaction.storeEntities({
    container: containers,
    inventoryLine: records.flatMap(({ lines }) => lines),
  });
  return containers;
}

async function storeAdditions(
  transaction: RegisterTransaction,
  additions: readonly Addition[],
  takeLabelNo: () => string,
): Promise<ImportedContainer[]> {
  const revivedIds = additions.flatMap((addition) =>
    addition.outcome === 'revived' ? [addition.containerId] : [],
  );
  const revisions = await updateContainers(transaction, revivedIds, { deleted: false });
  const newContainers = await storeNewContainers(
    transaction,
    additions
      .filter(({ outcome }) => outcome === 'new')
      .map(({ entry, labelNo }) => ({ entry, labelNo: labelNo ?? takeLabelNo() })),
  );
  const fileLabelNos = new Set(additions.map(({ labelNo, entry }) => labelNo && entry.labelNo));
  return [...revisions.map(({ after }) => after), ...newContainers].map(({ id, rev, labelNo }) => ({
    id,
    rev,
    needsLabel: !fileLabelNos.has(labelNo),
  }));
}

/**
 * Adds the valid entries in one transaction, and resolves to the import's id, or to `null` when
 * there was nothing to add. It plans again, because sync may have run since the preview.
 */
export function applyImport(
  register: Register,
  { fileName, entries, separateKeys }: ImportRequest,
  reportProgress: ReportProgress,
): Promise<string | null> {
  return register.write(async (transaction) => {
    const plan = await planImport(
      transaction,
      entries,
      scaleProgress(reportProgress, 0, PLANNING_FRACTION),
    );
    const additions = selectAdditions(plan, separateKeys);
    if (additions.length === 0) return null;

    const labelNos = await listAssignableLabelNos(
      { database: transaction, preferences: register.preferences },
      entries,
      additions.filter(({ labelNo }) => labelNo === null).length,
    );
    let assignedCount = 0;
    const takeLabelNo = (): string => {
      const labelNo = labelNos[assignedCount++];
      if (!labelNo) throw new LedgerFileError('labelNosExhausted');
      return labelNo;
    };

    const reportWriteProgress = scaleProgress(reportProgress, PLANNING_FRACTION, 1);
    const importedContainers: ImportedContainer[] = [];
    for (const page of splitIntoChunks(additions, PAGE_SIZE)) {
      importedContainers.push(...(await storeAdditions(transaction, page, takeLabelNo)));
      await reportWriteProgress(importedContainers.length / additions.length);
    }
    return insertImport(transaction, fileName, importedContainers);
  });
}
