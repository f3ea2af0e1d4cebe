import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { noop } from 'es-toolkit';

export const MAX_HEAP_MEGABYTES = 256;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
/** `.ts` in src/ and `.js` in dist/. */
const MODULE_EXTENSION = path.extname(import.meta.filename);

interface ChildProcessOptions {
  /** The entry module's path, without its extension. */
  modulePath: string;
  argument: string;
  stdin?: Buffer;
  timeoutMs: number;
}

/**
 * Runs a module in a child process and returns its stdout, which keeps a parser's time and memory
 * out of the server. As with `fork`, the child gets this process's Node options, such as a loader.
 */
export async function runChildProcess({
  modulePath,
  argument,
  stdin,
  timeoutMs,
}: ChildProcessOptions): Promise<string> {
  const nodeOptions = [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`];
  const execution = promisify(execFile)(
    process.execPath,
    [...nodeOptions, modulePath + MODULE_EXTENSION, argument],
    { env: {}, timeout: timeoutMs, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES },
  );
  // The pipe breaks only if the process has ended, which rejects `execution`.
  execution.child.stdin?.on('error', noop).end(stdin);
  return (await execution).stdout;
}
