import { useMemo, useState } from 'react';

import { groupItemsBy } from '@/domain/collections';
import type { PlannedEntry } from '@/services/import/planImport';

export const PREVIEW_TABS = ['new', 'present', 'rejected'] as const;

type PreviewTab = (typeof PREVIEW_TABS)[number];

export interface PreviewSelection {
  tab: PreviewTab;
  selectTab(tab: PreviewTab): void;
  entriesByTab: Record<PreviewTab, PlannedEntry[]>;
  revivedCount: number;
  differentCount: number;
  missingSiteCount: number;
  /** The `importKey`s of the differing entries that the user adds as other containers. */
  separateKeys: ReadonlySet<string>;
  toggleSeparate(importKey: string): void;
  toggleAllSeparate(): void;
}

type PlanSummary = Pick<PreviewSelection, 'entriesByTab' | 'revivedCount' | 'missingSiteCount'> & {
  differentKeys: string[];
};

function summarizePlan(plan: readonly PlannedEntry[]): PlanSummary {
  const entriesByOutcome = groupItemsBy(plan, ({ outcome }) => outcome);
  const select = (...outcomes: PlannedEntry['outcome'][]): PlannedEntry[] =>
    outcomes.flatMap((outcome) => entriesByOutcome.get(outcome) ?? []);
  return {
    entriesByTab: {
      new: select('revived', 'new'),
      present: select('different', 'present'),
      rejected: select('rejected'),
    },
    revivedCount: select('revived').length,
    differentKeys: select('different').map(({ entry }) => entry.importKey),
    missingSiteCount: select('rejected').filter(({ entry }) => entry.values.site === '').length,
  };
}

/** The tab that needs a decision opens first. */
function selectFirstTab({ entriesByTab, differentKeys }: PlanSummary): PreviewTab {
  if (entriesByTab.rejected.length > 0) return 'rejected';
  const isAllPresent = entriesByTab.new.length === 0 && entriesByTab.present.length > 0;
  return differentKeys.length > 0 || isAllPresent ? 'present' : 'new';
}

export function usePreviewSelection(plan: readonly PlannedEntry[]): PreviewSelection {
  const summary = useMemo(() => summarizePlan(plan), [plan]);
  const { differentKeys, ...counts } = summary;
  const [tab, selectTab] = useState(() => selectFirstTab(summary));
  const [separateKeys, setSeparateKeys] = useState<ReadonlySet<string>>(new Set());

  return {
    ...counts,
    tab,
    selectTab,
    differentCount: differentKeys.length,
    separateKeys,
    toggleSeparate: (importKey) => {
      const nextKeys = new Set(separateKeys);
      if (!nextKeys.delete(importKey)) nextKeys.add(importKey);
      setSeparateKeys(nextKeys);
    },
    toggleAllSeparate: () =>
      setSeparateKeys(new Set(separateKeys.size < differentKeys.length ? differentKeys : [])),
  };
}
