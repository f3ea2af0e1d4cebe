import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Provider, shallowEqual } from 'react-redux';
import { useServices } from '../../services/services';
import { useDeviceSelector, useDeviceStore, WorkspaceContext } from '../../state/hooks';
import { removeRevokedCaches } from '../../state/persistence/removeRevokedCaches';
import { openWorkspace, selectWorkspaceScope, type Workspace } from '../../state/workspace';
import { LaunchView, StorageFailureView } from '../LaunchView';
import { SessionProvider } from './SessionProvider';

/** Opens a new workspace, and mounts its children anew, when the user, company or role changes. */
export function WorkspaceProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const deviceStore = useDeviceStore();
  const scope = useDeviceSelector(selectWorkspaceScope, shallowEqual);
  const [workspace, setWorkspace] = useState<Workspace>();
  const [hasFailed, setHasFailed] = useState(false);
  const previousClose = useRef<Promise<unknown>>(undefined);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    async function openNextWorkspace() {
      await previousClose.current;
      await removeRevokedCaches(services, deviceStore.getState());
      return openWorkspace(services, deviceStore, scope);
    }
    const opening = openNextWorkspace();
    opening.then(setWorkspace, () => setHasFailed(true));
    return () => {
      previousClose.current = Promise.allSettled([opening.then(opened => opened.close())]);
    };
  }, [services, deviceStore, scope, hasFailed]);

  if (hasFailed) {
    return <StorageFailureView onRetry={() => setHasFailed(false)} />;
  }
  if (workspace?.scope !== scope) {
    return <LaunchView />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.store}>
        <SessionProvider>{children}</SessionProvider>
      </Provider>
    </WorkspaceContext>
  );
}
