import { rethrowAsStorageError } from '../../services/failure';
import { useServices } from '../../services/services';
import type { AuthResult } from '../api/generated/endpoints';
import { useDeviceStore, useWorkspace } from '../hooks';
import { getStoragePath, listKeys, removeStoredData } from '../persistence/storagePaths';
import { companyRemoved, signedIn, signedOut } from '../slices/sessionSlice';

interface SessionActions {
  completeSignIn(result: AuthResult): Promise<void>;
  /** Counts the user's queued writes in all companies, which signing out would discard. */
  countUnsentWrites(): Promise<number>;
  /** Ends the sign-in and removes all of the user's data from the phone. It works offline. */
  signOut(): Promise<void>;
  /** Removes the current company's data from the phone, once the user is no longer its member. */
  removeCurrentCompany(): Promise<void>;
}

export function useSessionActions(): SessionActions {
  const services = useServices();
  const deviceStore = useDeviceStore();
  const workspace = useWorkspace();
  const userId = String(workspace.scope.userId);

  return {
    async completeSignIn({ user, accessToken, refreshToken }) {
      await services.tokenStorage
        .save({ userId: user.id, accessToken, refreshToken })
        .catch(rethrowAsStorageError);
      deviceStore.dispatch(signedIn(user));
    },
    async countUnsentWrites() {
      const keys = await listKeys(services.keyValueStorage, userId);
      return keys.filter(key => key.includes('/queue/')).length;
    },
    async signOut() {
      await workspace.close();
      // Offline, the server's session is left to expire; the phone forgets its tokens either way.
      await workspace.api.request({ method: 'POST', url: '/auth/signout' }).catch(() => {});
      try {
        await Promise.all([
          services.tokenStorage.clear(),
          removeStoredData(services, userId),
          services.fileStorage.removeTemporaryFiles(),
        ]);
      } finally {
        deviceStore.dispatch(signedOut(userId));
      }
    },
    async removeCurrentCompany() {
      await workspace.close();
      try {
        await removeStoredData(services, getStoragePath(workspace.scope));
      } finally {
        deviceStore.dispatch(companyRemoved(String(workspace.scope.companyId)));
      }
    },
  };
}
