import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

interface ServiceOptions {
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logFile: string;
  /** Matches the output line that marks the service as ready. */
  readyPattern: RegExp;
  onLine?: (line: string) => void;
}

export interface Service {
  ready: Promise<void>;
  stop: () => Promise<void>;
}

export function startService({
  command,
  args,
  cwd,
  env,
  logFile,
  readyPattern,
  onLine,
}: ServiceOptions): Service {
  // In its own process group, the service gets exactly one SIGINT. A second one, from the terminal,
  // would make the Firebase CLI exit without stopping its Java process.
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, detached: true });
  const exit = once(child, 'exit');

  const ready = new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        appendFileSync(logFile, `${line}\n`);
        onLine?.(line);
        if (readyPattern.test(line)) resolve();
      });
    }
    exit.then(
      () => reject(new Error(`${command} exited before it was ready. See ${logFile}.`)),
      reject,
    );
  });

  function interruptChild(): void {
    if (!child.killed) child.kill('SIGINT');
  }
  process.once('exit', interruptChild);

  async function stop(): Promise<void> {
    interruptChild();
    await exit;
  }

  return { ready, stop };
}
