/** A closed page runs nothing. It catches up when it is next opened. */
export function defineBackgroundWork(): void {}

export async function scheduleBackgroundWork(): Promise<void> {}
