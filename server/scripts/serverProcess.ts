import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** The arguments of `npm start`. They need `npm run build` first. */
const COMPILED_SERVER_ARGUMENTS = [
  '--enable-source-maps',
  '--max-old-space-size=1024',
  'dist/main.js',
];

interface ServerProcessOptions {
  databaseUrl: string;
  storageDirectory: string;
  /** Adds to and overrides the default configuration, which listens on a free loopback port. */
  environment?: Record<string, string>;
  /** Node's arguments. Paths are relative to the server's directory. */
  nodeArguments?: string[];
  onLogLine?: (line: string) => void;
}

interface ServerProcess {
  url: string;
  processId: number;
  /** Sends `signal` and waits for the process to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the server as a child process, and resolves once it listens. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const child = spawn(process.execPath, options.nodeArguments ?? COMPILED_SERVER_ARGUMENTS, {
    cwd: path.dirname(import.meta.dirname),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: options.databaseUrl,
      STORAGE_DIRECTORY: options.storageDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://firmhand.example',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'mail@firmhand.example',
      ...options.environment,
    },
  });
  const exit = once(child, 'exit');
  const log = createInterface(child.stdout).on('line', line => options.onLogLine?.(line));

  const port = await new Promise<number>((resolve, reject) => {
    log.on('line', line => {
      if (line.includes('"server listening"')) {
        resolve((JSON.parse(line) as { port: number }).port);
      }
    });
    log.on('close', () => reject(new Error('the server exited before it logged its port')));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    processId: Number(child.pid),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
