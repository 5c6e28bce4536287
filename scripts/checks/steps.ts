import { availableParallelism } from 'node:os';
import { jestTally, playwrightTally, type Tally } from './tally';

export interface Step {
  name: string;
  /** Node's arguments. */
  command: string[];
  env?: Record<string, string>;
  /** Where the step writes its JSON report, and how tests are counted from it. */
  report?: { file: string; count: (json: string) => Tally };
}

const JEST_REPORT = '.cache/jest.json';
const PLAYWRIGHT_REPORT = '.cache/playwright.json';
const workers = Math.max(2, Math.floor(availableParallelism() / 2));

const script = (file: string): string[] => [...process.execArgv, file];
const tool = (line: string): string[] => `node_modules/${line}`.split(' ');

/** Chains run side by side, longest first. A step runs only if those before it in its chain pass. */
export const CHAINS: Step[][] = [
  [
    { name: 'web', command: script('scripts/buildWeb.ts') },
    {
      name: 'browser',
      command: tool(`@playwright/test/cli.js test --reporter=dot,json --workers=${workers}`),
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: PLAYWRIGHT_REPORT },
      report: { file: PLAYWRIGHT_REPORT, count: playwrightTally },
    },
  ],
  [
    {
      name: 'jest',
      command: tool(`jest/bin/jest.js --ci -w${workers} --json --outputFile=${JEST_REPORT}`),
      report: { file: JEST_REPORT, count: jestTally },
    },
  ],
  [{ name: 'hermes', command: script('scripts/checks/hermes.ts') }],
  [
    {
      name: 'lint',
      command: tool('eslint/bin/eslint.js --max-warnings=0 --cache --cache-location=.cache/eslint'),
    },
  ],
  [{ name: 'types', command: tool('typescript/bin/tsc') }],
  [
    {
      name: 'format',
      command: tool('prettier/bin/prettier.cjs --check --cache --cache-location=.cache/prettier .'),
    },
  ],
  [{ name: 'prebuild', command: script('scripts/checks/prebuild.ts') }],
];
