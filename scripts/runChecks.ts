import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { type Outcome, runStep } from './checks/runStep';
import { CHAINS } from './checks/steps';

const names = CHAINS.flat().map(({ name }) => name);
const asked = process.argv.slice(2);
const unknown = asked.find((name) => !names.includes(name));
if (unknown !== undefined) {
  console.error(`There is no step "${unknown}". The steps are: ${names.join(', ')}.`);
  process.exit(2);
}

const chosen = asked.length > 0 ? asked : names;
const waiting = CHAINS.map((chain) => chain.filter(({ name }) => chosen.includes(name)));
const outcomes: Outcome[] = [];

const stopping = new AbortController();
process.on('SIGTERM', () => {
  stopping.abort();
  process.exit(1);
});

async function runLane(): Promise<void> {
  for (let chain = waiting.shift(); chain; chain = waiting.shift()) {
    for (const step of chain) {
      const outcome = await runStep(step, stopping.signal);
      outcomes.push(outcome);
      if (!outcome.ok) break;
    }
  }
}

function summarise(): void {
  const passedSteps = outcomes.filter(({ ok }) => ok).map(({ name }) => name);
  const failedSteps = chosen.filter((name) => !passedSteps.includes(name));
  if (failedSteps.length > 0) {
    console.log(`\nThese steps did not pass: ${failedSteps.join(', ')}`);
    process.exitCode = 1;
  }
  const total = (key: 'passed' | 'failed'): number =>
    outcomes.reduce((sum, outcome) => sum + outcome[key], 0);
  console.log(`${total('passed')} passed, ${total('failed')} failed`);
}

mkdirSync('.cache', { recursive: true });
console.log(`Running ${chosen.join(', ')}`);
const lanes = Math.max(2, availableParallelism() - 1);
void Promise.all(Array.from({ length: lanes }, runLane)).then(summarise);
