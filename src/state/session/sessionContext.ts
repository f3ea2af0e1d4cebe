import { createRequiredContext } from '../../utils/createRequiredContext';
import type { Company, Membership, Role, User } from '../api/generated/endpoints';
import type { StoredCompany } from '../slices/sessionSlice';

/** Who the open workspace belongs to. */
export interface Session {
  user: User | null;
  membership?: Membership;
  /** Set, in place of `membership`, until the user has seen that the membership has ended. */
  endedCompany?: StoredCompany;
  /** The current date in the company's time zone. */
  today: string;
}

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

/** For screens that exist only while a user is signed in. */
export function useCurrentUser(): User {
  const { user } = useSession();
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}

export interface CurrentMember {
  user: User;
  company: Company;
  role: Role;
  isAdmin: boolean;
  canSeeFinance: boolean;
  today: string;
}

/** For screens that exist only inside a company. */
export function useCurrentMember(): CurrentMember {
  const { user, membership, today } = useSession();
  if (!user || !membership) {
    throw new Error('useCurrentMember requires an active membership');
  }
  const { company, role } = membership;
  return { user, company, role, today, isAdmin: role === 'admin', canSeeFinance: role !== 'staff' };
}
