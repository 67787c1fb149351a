import { analyzePage } from './analyzePage';
import { buildInventoryLines } from './buildInventoryLines';

/** An unknown text is '' and an unknown date is null. */
export interface SuggestedFields {
  title: string;
  docType: string;
  propertyName: string;
  yearFrom: string | null;
  yearTo: string | null;
  inventoryLines: string[];
}

/** Proposes a record's fields from the recognised text of one page. */
export function suggestFields(text: string): SuggestedFields {
  const page = analyzePage(text);
  return {
    title: page.title,
    docType: page.docType,
    propertyName: page.propertyName,
    yearFrom: page.span?.startDate ?? null,
    yearTo: page.span?.endDate ?? null,
    inventoryLines: buildInventoryLines([page]),
  };
}
