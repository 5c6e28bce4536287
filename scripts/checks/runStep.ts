import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import type { Step } from './steps';
import type { Tally } from './tally';

export interface Outcome extends Tally {
  name: string;
  ok: boolean;
}

/** Prints one line for the step, after everything that it wrote if it failed. */
export async function runStep(step: Step, signal: AbortSignal): Promise<Outcome> {
  const { name, command, env, report } = step;
  if (report) rmSync(report.file, { force: true });

  const started = performance.now();
  const child = spawn(process.execPath, command, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => output.push(part));
  const [code] = await once(child, 'close');
  const seconds = Math.round((performance.now() - started) / 1000);

  const ok = code === 0;
  const tally =
    report && existsSync(report.file)
      ? report.count(readFileSync(report.file, 'utf8'))
      : { passed: 0, failed: 0 };
  if (!ok) console.log(`\n${Buffer.concat(output).toString().trimEnd()}\n`);
  const tests = report ? `, ${tally.passed + tally.failed} tests` : '';
  console.log(`${ok ? 'ok  ' : 'FAIL'} ${name} (${seconds} s${tests})`);
  return { name, ok, ...tally };
}
