import { useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { LedgerSource } from '@/domain/import/createEntryBuilder';
import { detectLayout, findLedgerSheet } from '@/domain/import/detectLayout';
import { LedgerFileError } from '@/domain/import/ledgerFileError';
import type { Ledger, LedgerSheet } from '@/domain/import/ledgerTypes';
import { applyImport } from '@/services/import/applyImport';
import { planImport, type PlannedEntry } from '@/services/import/planImport';
import { readLedger, readLedgerSheets } from '@/services/import/readLedger';
import { type ReportProgress, scaleProgress } from '@/services/reportProgress';

import { usePullChanges } from '../sync/usePullChanges';
import { useAction } from '../useAction';
import { useLongWork } from '../useLongWork';

/** The share of the progress bar for reading the rows, before they are compared. */
const READING_FRACTION = 0.8;

export interface OpenLedger extends LedgerSource {
  fileName: string;
  sheets: readonly LedgerSheet[];
}

export interface ImportPreview extends Ledger {
  plan: PlannedEntry[];
  /** False when the server could not be reached, so that a colleague's import may be unknown. */
  isRegisterCurrent: boolean;
}

type ImportState =
  | { step: 'file' }
  | { step: 'columns'; ledger: OpenLedger }
  | { step: 'preview'; ledger: OpenLedger; preview: ImportPreview }
  | { step: 'result'; ledger: OpenLedger; preview: ImportPreview; importId: string | null };

type ImportActivity = 'reading' | 'syncing' | 'checking' | 'importing';

export interface ImportFlow {
  state: ImportState;
  /** Why the file was refused by the last action. */
  refusal: LedgerFileError | null;
  /** The work in progress. Reading and syncing cannot be measured. */
  work: { activity: ImportActivity; fraction?: number } | null;
  pickFile(): void;
  /** Shows the columns step for `ledger`. */
  editLedger(ledger: OpenLedger): void;
  checkLedger(ledger: OpenLedger): void;
  importLedger(separateKeys: ReadonlySet<string>): void;
  cancel(): void;
  /** Returns to the previous step. */
  goBack(): void;
}

export function selectSheet(
  { fileName, sheets }: Pick<OpenLedger, 'fileName' | 'sheets'>,
  sheet: LedgerSheet,
): OpenLedger {
  return { fileName, sheets, sheet, layout: detectLayout(sheet), defaultSite: '' };
}

export function useImportFlow(): ImportFlow {
  const { register, services } = useRuntime();
  const pullChanges = usePullChanges();
  const { progress, run, cancel } = useLongWork();
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const [refusal, setRefusal] = useState<LedgerFileError | null>(null);
  const [activity, setActivity] = useState<ImportActivity>('reading');

  function showState(nextState: ImportState): void {
    setRefusal(null);
    setState(nextState);
  }

  /** Stays on the current step when `work` is cancelled or fails. */
  async function advance(
    firstActivity: ImportActivity,
    work: (reportProgress: ReportProgress) => Promise<ImportState>,
  ): Promise<void> {
    setActivity(firstActivity);
    try {
      await run(async (reportProgress) => showState(await work(reportProgress)));
    } catch (error) {
      if (!(error instanceof LedgerFileError)) throw error;
      setRefusal(error);
    }
  }

  const pickAction = useAction(async () => {
    const file = await services.filePicker.pickFile();
    if (!file) return;
    await advance('reading', async (reportProgress) => {
      const sheets = await readLedgerSheets(file);
      await reportProgress(1);
      const ledger = selectSheet({ fileName: file.name, sheets }, findLedgerSheet(sheets));
      return { step: 'columns', ledger };
    });
  });

  const checkAction = useAction((ledger: OpenLedger) =>
    advance('checking', async (reportProgress) => {
      const rows = await readLedger(ledger, scaleProgress(reportProgress, 0, READING_FRACTION));
      setActivity('syncing');
      const isRegisterCurrent = await pullChanges();
      setActivity('checking');
      const reportPlanProgress = scaleProgress(reportProgress, READING_FRACTION, 1);
      const plan = await planImport(register.database, rows.entries, reportPlanProgress);
      return { step: 'preview', ledger, preview: { ...rows, plan, isRegisterCurrent } };
    }),
  );

  const importAction = useAction(async (separateKeys: ReadonlySet<string>) => {
    if (state.step !== 'preview') return;
    const request = {
      fileName: state.ledger.fileName,
      entries: state.preview.entries,
      separateKeys,
    };
    await advance('importing', async (reportProgress) => ({
      ...state,
      step: 'result',
      importId: await applyImport(register, request, reportProgress),
    }));
  });

  const isMeasured = activity === 'checking' || activity === 'importing';
  return {
    state,
    refusal,
    work: progress === null ? null : { activity, fraction: isMeasured ? progress : undefined },
    pickFile: () => void pickAction.run(),
    editLedger: (ledger) => showState({ step: 'columns', ledger }),
    checkLedger: (ledger) => void checkAction.run(ledger),
    importLedger: (separateKeys) => void importAction.run(separateKeys),
    cancel,
    goBack: () =>
      showState(
        state.step === 'preview' ? { step: 'columns', ledger: state.ledger } : { step: 'file' },
      ),
  };
}
