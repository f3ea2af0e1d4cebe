import type { User } from '../../../state/api/generated/endpoints';
import { useDeviceStore } from '../../../state/hooks';
import { userRefreshed } from '../../../state/slices/sessionSlice';

/** Returns a function that applies a change, which the server has accepted, to the stored user. */
export function useUserUpdate(): (changes: Partial<User>) => void {
  const deviceStore = useDeviceStore();
  return changes => {
    const { user } = deviceStore.getState().session;
    if (user) {
      deviceStore.dispatch(userRefreshed({ user: { ...user, ...changes } }));
    }
  };
}
