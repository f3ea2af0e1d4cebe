import type { Services } from '../../services/services';
import type { DeviceState } from '../deviceStore';
import { buildCacheHeader } from './cachePersistence';
import { getStoragePath, removeStoredData } from './storagePaths';

/**
 * Removes each cache that the phone may no longer show: after an expired sign-in, a removal or a
 * role change, also in companies that are not selected. Queues and drafts are kept.
 */
export async function removeRevokedCaches(
  services: Services,
  { session }: DeviceState,
): Promise<void> {
  for (const stored of session.storedCompanies) {
    const memberships = stored.userId === session.user?.id ? session.user.memberships : [];
    const role = memberships.find(({ companyId }) => companyId === stored.companyId)?.role;
    const path = getStoragePath(stored, 'cache');
    const header = await services.keyValueStorage.getItem(`${path}/header`);
    // Without a header, files may remain from an interrupted removal or a late download.
    if (header !== buildCacheHeader(role ?? null)) {
      await removeStoredData(services, path);
    }
  }
}
