export const review = {
  empty: 'Nothing to review',
  emptyMessage: 'Undecided containers, and any that a stocktake could not find, gather here.',
  all: 'All',
  groups: { duplicate: 'Number used twice', missing: 'Missing at stocktake' },
  duplicateHint: 'Give one a new number, or open and delete it if both are the same box.',
  missingSince: 'Not found on {{date}}',
  renumber: 'Give this one a new number',
  renumberTitle: 'Change to {{labelNo}}?',
  renumberMessage: '“{{title}}” ({{location}}) will need a new label.',
  renumberConfirm: 'Change number',
  renumbered: 'Changed to {{labelNo}}',
  printLabel: 'Print label',
};
