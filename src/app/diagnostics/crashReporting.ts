import type { Services } from '../../services/services';
import { convertToFailure, isRejection } from '../../state/api/failure';
import type { CrashReport } from '../../state/api/generated/endpoints';
import { buildCrashReport } from './crashReport';

/** Holds the latest unsent report. */
const STORAGE_KEY = 'crashReport';

/** Sends the stored report, if any. It never rejects: an unsent report waits for the next start. */
export async function sendStoredCrashReport({
  keyValueStorage,
  createApi,
}: Services): Promise<void> {
  try {
    const storedReport = await keyValueStorage.getItem(STORAGE_KEY);
    if (storedReport === null) {
      return;
    }
    // An `Api` without a user sends neither a token nor a company.
    const api = createApi({ userId: null, companyId: null, onSessionExpired: () => {} });
    await api
      .request({ method: 'POST', url: '/diagnostics', body: JSON.parse(storedReport) })
      .catch(error => isRejection(convertToFailure(error)) || Promise.reject(error));
    await keyValueStorage.removeItem(STORAGE_KEY);
  } catch {}
}

/** Resolves once the report is stored. A fatal error's report is sent at the next start. */
export async function reportCrash(
  services: Services,
  kind: CrashReport['kind'],
  thrown: unknown,
): Promise<void> {
  const report = JSON.stringify(buildCrashReport(kind, thrown));
  // Full storage loses the report rather than raising a second error.
  await services.keyValueStorage.setItem(STORAGE_KEY, report).catch(() => {});
  if (kind !== 'fatal') {
    void sendStoredCrashReport(services);
  }
}

/** Reports uncaught errors, then passes each to React Native's handler, which may end the app. */
export function reportUncaughtErrors(services: Services): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void reportCrash(services, isFatal ? 'fatal' : 'uncaught', error).finally(() =>
      defaultHandler(error, isFatal),
    );
  });
}
