import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { delay } from 'es-toolkit';
import { runQuery } from '../../scripts/databases.ts';
import { startServerProcess } from '../../scripts/serverProcess.ts';
import { startDatabaseRelay } from './databaseRelay.ts';

export const SOURCE_SERVER_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

const OUTAGE_DURATION_MS = 1_000;

function isProcessRunning(processId) {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

/** Manages server processes that share `databaseUrl` and a storage directory. */
export async function createCluster(databaseUrl) {
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'firmhand-faults-'));
  const relay = await startDatabaseRelay(databaseUrl);
  const servers = [];
  const errorLogLines = [];
  let isStopped = false;

  async function addServer() {
    const server = await startServerProcess({
      databaseUrl: relay.url,
      storageDirectory,
      nodeArguments: SOURCE_SERVER_ARGUMENTS,
      environment: { DATABASE_POOL_SIZE: '5' },
      onLogLine: line => line.includes('"request failed"') && errorLogLines.push(line),
    });
    servers.push(server);
    if (isStopped) {
      await server.stop('SIGKILL');
    }
  }

  const faults = {
    async killServer() {
      await servers.shift().stop('SIGKILL');
      await addServer();
    },
    destroyConnections: relay.destroyConnections,
    terminateBackends: () =>
      runQuery(
        databaseUrl,
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
      ),
    async refuseConnections() {
      relay.refuseConnections();
      await delay(OUTAGE_DURATION_MS);
      relay.acceptConnections();
    },
  };

  return {
    faults,
    errorLogLines,
    addServer,
    /** Returns the address of a server. Throws if that server has exited by itself. */
    getUrl(index) {
      const { url, processId } = servers[index % servers.length];
      if (!isProcessRunning(processId)) {
        throw new Error(`server process ${processId} crashed`);
      }
      return url;
    },
    async stop() {
      isStopped = true;
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      relay.close();
      await rm(storageDirectory, { recursive: true });
    },
  };
}
