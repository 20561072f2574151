import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createAdminProgram } from '../src/cli/adminProgram.js';
import type { Database } from '../src/db/database.js';

/** Runs admin commands in this process. Call it at the top level of a test file. */
export async function createAdminCli({ database }: { database: Database }) {
  const workingDirectory = await mkdtemp(join(tmpdir(), 'shirafu-admin-'));
  afterAll(() => rm(workingDirectory, { recursive: true }));

  /** Resolves to the output, and rejects if the command fails. No argument contains a space. */
  async function runCommand(commandLine: string) {
    const lines: string[] = [];
    const program = createAdminProgram({
      getDatabase: () => database,
      printLine: line => lines.push(line),
      workingDirectory,
    });
    for (const command of program.commands)
      command.exitOverride().configureOutput({ writeErr: () => {} });
    await program.parseAsync(commandLine.split(' '), { from: 'user' });
    return lines.join('\n');
  }

  async function importRoster(
    roster: 'drivers' | 'vehicles',
    companyCode: string,
    contents: string | Buffer,
  ) {
    await writeFile(join(workingDirectory, 'roster.csv'), contents);
    return runCommand(`import-${roster} roster.csv --company ${companyCode}`);
  }

  /** Returns the cells of each listed row, without the header. */
  async function listRoster(
    roster: 'drivers' | 'vehicles' | 'officers',
    companyCode: string,
  ) {
    const output = await runCommand(`list-${roster} --company ${companyCode}`);
    return output
      .split('\n')
      .slice(1)
      .map(line => line.split('\t'));
  }

  return { runCommand, importRoster, listRoster };
}
