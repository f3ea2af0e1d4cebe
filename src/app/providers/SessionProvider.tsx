import { useMemo, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useDeviceSelector } from '../../state/hooks';
import { SessionContext } from '../../state/session/sessionContext';
import { selectEndedCompany, selectMembership } from '../../state/slices/sessionSlice';
import { getDateInTimeZone, getDeviceTimeZone } from '../../utils/dates';

const DATE_CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, DATE_CHECK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const user = useDeviceSelector(state => state.session.user);
  const endedCompany = useDeviceSelector(selectEndedCompany);
  const selectedMembership = useDeviceSelector(selectMembership);
  const membership = endedCompany ? undefined : selectedMembership;
  const timeZone = membership?.company.timeZone ?? getDeviceTimeZone();
  const today = useSyncExternalStore(subscribeToClock, () =>
    getDateInTimeZone(new Date(), timeZone),
  );
  const session = useMemo(
    () => ({ user, membership, endedCompany, today }),
    [user, membership, endedCompany, today],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}
