import type { JSONReport } from '@playwright/test/reporter';

export interface Tally {
  passed: number;
  failed: number;
}

/** A test file that could not even load counts as one failure. */
export function jestTally(json: string): Tally {
  const report = JSON.parse(json);
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  };
}

export function playwrightTally(json: string): Tally {
  const { stats, errors }: JSONReport = JSON.parse(json);
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky + errors.length };
}
