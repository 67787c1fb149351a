import type { PageFacts } from './analyzePage';
import { isSameInventoryLine } from './isSameInventoryLine';

function formatInventoryLine({ title, docType, propertyName, unit }: PageFacts): string {
  const documentName = title || docType;
  const details = [propertyName, unit].filter((detail) => !documentName.includes(detail));
  return [documentName, ...details].join(' ');
}

function isAbsentOrSame(value: string, otherValue: string): boolean {
  return value === '' || isSameInventoryLine(value, otherValue);
}

/** Whether `page` adds nothing to `otherPage`: a second photo, a cropped one or a later page. */
function isCoveredBy(page: PageFacts, otherPage: PageFacts): boolean {
  const isSameDocument = page.title
    ? isSameInventoryLine(page.title, otherPage.title)
    : page.docType === otherPage.docType;
  return (
    isAbsentOrSame(page.unit, otherPage.unit) &&
    isSameDocument &&
    isAbsentOrSame(page.propertyName, otherPage.propertyName)
  );
}

/** Returns one line per document among `pages`, in the order first photographed. */
export function buildInventoryLines(pages: readonly PageFacts[]): string[] {
  let documents: PageFacts[] = [];
  for (const page of pages) {
    const isNamed = page.title !== '' || page.docType !== '';
    if (!isNamed || documents.some((known) => isCoveredBy(page, known))) continue;
    const updatedDocuments = documents.map((known) => (isCoveredBy(known, page) ? page : known));
    documents = [...new Set([...updatedDocuments, page])];
  }
  return [...new Set(documents.map(formatInventoryLine))];
}
