// Saves sessions until it is killed, and prints the id of each once it is committed.
import { writeSync } from 'node:fs';
import { addGame } from '@/journal/games/addGame';
import { nodeDriver } from './nodeDriver';
import { logPlay, testJournal } from './testJournal';

async function main(): Promise<void> {
  const driver = nodeDriver(process.argv[2]);
  await driver.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  const journal = await testJournal({ driver });
  const game = await addGame(journal, { title: 'Ember Road', kind: 'video' });
  for (let save = 0; save < 10_000; save++)
    writeSync(1, `${(await logPlay(journal, game)).sessionId}\n`);
}

void main();
