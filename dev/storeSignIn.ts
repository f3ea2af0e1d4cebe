import { persistStore } from 'redux-persist';
import type { Services } from '../src/services/services';
import type { AuthResult } from '../src/state/api/generated/endpoints';
import { createDeviceStore } from '../src/state/deviceStore';
import { signedIn } from '../src/state/slices/sessionSlice';

/** Stores what a sign-in stores, so that the app starts signed in. */
export async function storeSignIn(
  services: Services,
  { user, ...tokens }: AuthResult,
): Promise<void> {
  const store = createDeviceStore(services.keyValueStorage);
  await services.tokenStorage.save({ userId: user.id, ...tokens });
  await new Promise(resolve => {
    const persistor = persistStore(store, null, () => {
      store.dispatch(signedIn(user));
      resolve(persistor.flush());
    });
  });
}
