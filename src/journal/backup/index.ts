// One entry, so that the zip library is loaded once and only when it is needed.
export { contentsOf, openArchive } from './archive';
export { exportBackup } from './exportBackup';
export { sweepUnused, takeDailySnapshot } from './housekeeping';
export { restore, restoreAnew, undoRestore } from './restore';
export { takeSnapshot } from './snapshots';
