export const backup = {
  section: 'Backup',
  never: 'No backup yet. Your journal is only on this device, so keep a copy somewhere else.',
  last: (day: string) => `Last backup: ${day}.`,
  due: 'A fresh backup would keep your latest sessions safe.',
  export: 'Export backup',
  toFolder: 'Save to a folder',
  import: 'Import backup',
  exporting: 'Packing and checking…',
  restoring: 'Checking and restoring…',
  exported: 'The backup is ready, and has been checked.',
  missing: (count: number) => `Picture files that were already missing from this device: ${count}.`,
  question: 'Replace the journal?',
  holds: (made: string, contents: string) =>
    `Made ${made}, it holds ${contents}. It takes the place of everything here, and what is here now is kept as a snapshot.`,
  replace: 'Replace everything',
  restored: 'The journal is restored',
  snapshots: 'Snapshots',
  snapshotsHint: 'The app keeps these by itself, on this device only.',
  occasions: { daily: 'Daily', update: 'Before an update', restore: 'Before a restore' },
  refusals: {
    notBackup:
      'This is not a Game Session Diary backup. Files from other apps go under “Import and export”.',
    damaged: 'This backup is damaged or incomplete.',
    newer: 'Update the app: this backup was made by a newer version.',
    badPath: 'This archive names a file outside the journal’s folder.',
    tooLarge:
      'This backup is past the limits of 512 MB of records, 64 MB a file and 200,000 files.',
    noSpace: 'There is not enough free space on this device.',
    timerRunning: 'Finish or discard the running timer first.',
    cancelled: 'Cancelled.',
  },
  unchanged: 'Nothing was changed.',
  sample: {
    open: 'See a sample journal',
    banner: 'Sample journal. Nothing is kept.',
    leave: 'Leave',
  },
};
