export const exporting = {
  title: 'Export',
  sharingUnavailable: 'This phone cannot share files. Check its restrictions in system settings.',
  emptyTitle: 'Nothing to export yet',
  emptyMessage: 'Capture a container or import a ledger first.',
  importLedger: 'Import a ledger',
  scope_one: '{{count, number}} container, with its contents',
  scope_other: '{{count, number}} containers, with their contents',
  format: 'Format',
  formats: {
    csv: {
      title: 'CSV',
      description: 'Opens in any spreadsheet. One row per container.',
      action: 'Export CSV',
    },
    xlsx: {
      title: 'Excel workbook',
      description: 'Keeps 007 and 1-2 as typed. A second sheet lists every line.',
      action: 'Export Excel',
    },
  },
  csvHint: 'A spreadsheet shows a shelf 007 as 7, and 1-2 as a date. Choose Excel to keep them.',
  privacy: 'Photos, recognised text and deleted containers are not included.',
  progress: 'Making the file',
};
