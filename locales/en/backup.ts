export const backup = {
  title: 'Backup and restore',
  reminder: 'Changes over {{dayCount}} days old are not backed up.',
  reminderAction: 'Back up',
  status: {
    empty: 'Nothing to back up yet',
    emptyDetail: 'On a new phone? Restore the backup of the old one.',
    never: 'No backup yet',
    neverDetail: 'A backup keeps the register safe if this phone is lost.',
    last: 'Last backup\n{{dateTime}}',
    upToDate: 'No record has changed since.',
    pending: 'Changes since {{date}} are not backed up.',
  },
  included: 'In the file',
  includedDetail: 'Records, contents, printed numbers, stocktakes',
  excluded: 'Not in the file',
  excludedDetail: 'Photos, recognised text, access key',
  create: 'Back up now',
  creating: 'Making the backup',
  saved: {
    title: 'Did you save the file?',
    message: 'Keep it somewhere other than this phone, such as a shared drive.',
    confirm: 'Yes, I saved it',
    cancel: 'Not yet',
  },
  restore: {
    title: 'Restore',
    choose: 'Restore from a backup',
    chooseAnother: 'Choose another file',
    checking: 'Checking the file',
    restoring: 'Restoring',
    restoringDetail: 'If you cancel, nothing is changed.',
    madeAt: 'Backup of {{dateTime}}',
    added: 'Added',
    updated: 'Updated',
    unchanged: 'Unchanged',
    mergeNote: 'The backup is merged with this phone’s register. Newer work is kept.',
    nothingNew: 'This phone already has everything in this backup.',
    stocktakes_one: '{{count, number}} stocktake to add',
    stocktakes_other: '{{count, number}} stocktakes to add',
    removed_one:
      '{{count, number}} container was deleted in the backup, and moves to Recently deleted.',
    removed_other:
      '{{count, number}} containers were deleted in the backup, and move to Recently deleted.',
    duplicates_one:
      '{{count, number}} container shares its number with another. Both are kept, and listed in Review.',
    duplicates_other:
      '{{count, number}} containers share their numbers with others. All are kept, and listed in Review.',
    deletedSince_one: '{{count, number}} container deleted since this backup',
    deletedSince_other: '{{count, number}} containers deleted since this backup',
    keepDeleted: 'Leave deleted',
    revive: 'Bring back',
    confirm: 'Restore',
    finished: 'Backup restored',
    blocked_one:
      '{{count, number}} container stays deleted: its number is in use. Tap it to renumber it.',
    blocked_other:
      '{{count, number}} containers stay deleted: their numbers are in use. Tap one to renumber it.',
  },
  problems: {
    unchanged: 'Nothing has been changed.',
    notBackup: {
      title: 'This is not a Tanafuda backup',
      message: 'Choose the file named “tanafuda-backup-….jsonl.gz”, without unzipping it.',
    },
    truncated: {
      title: 'This backup is incomplete',
      message: 'Its end is missing. Copy or download the file again.',
    },
    damaged: {
      title: 'This backup is damaged',
      message: 'Try another copy, or an earlier backup.',
    },
    newerVersion: {
      title: 'This backup is from a newer version',
      message: 'Update Tanafuda, then try again.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: 'A backup is {{maxMegabytes}} MB at most. Check that it is the right file.',
    },
  },
};
