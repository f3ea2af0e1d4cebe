import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Membership, User } from '../api/generated/endpoints';

/** A company for which this phone may hold one user's cache, queue and drafts. */
export interface StoredCompany {
  userId: string;
  companyId: string;
  name: string;
}

interface SessionState {
  user: User | null;
  selectedCompanyId: string | null;
  storedCompanies: StoredCompany[];
  /** The address of the user whose sign-in expired, for the sign-in form. */
  expiredEmail: string | null;
}

const initialState: SessionState = {
  user: null,
  selectedCompanyId: null,
  storedCompanies: [],
  expiredEmail: null,
};

function removeStoredCompany(state: SessionState, companyId: string): void {
  state.storedCompanies = state.storedCompanies.filter(
    stored => stored.userId !== state.user?.id || stored.companyId !== companyId,
  );
}

function setUser(state: SessionState, user: User): void {
  state.user = user;
  for (const { companyId, company } of user.memberships) {
    removeStoredCompany(state, companyId);
    state.storedCompanies.push({ userId: user.id, companyId, name: company.name });
  }
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload: user }: PayloadAction<User>) {
      setUser(state, user);
      state.expiredEmail = null;
    },
    /** `companyId` selects a company that the user has just created or joined. */
    userRefreshed(state, { payload }: PayloadAction<{ user: User; companyId?: string }>) {
      if (state.user?.id === payload.user.id) {
        setUser(state, payload.user);
        state.selectedCompanyId = payload.companyId ?? state.selectedCompanyId;
      }
    },
    companySelected(state, { payload: companyId }: PayloadAction<string>) {
      state.selectedCompanyId = companyId;
    },
    companyRemoved(state, { payload: companyId }: PayloadAction<string>) {
      removeStoredCompany(state, companyId);
      if (state.user) {
        state.user.memberships = state.user.memberships.filter(
          membership => membership.companyId !== companyId,
        );
      }
    },
    sessionExpired(state) {
      state.expiredEmail = state.user?.email ?? state.expiredEmail;
      state.user = null;
    },
    signedOut(state, { payload: userId }: PayloadAction<string>) {
      const storedCompanies = state.storedCompanies.filter(stored => stored.userId !== userId);
      return { ...initialState, storedCompanies };
    },
  },
  selectors: {
    selectMembership: ({ user, selectedCompanyId }): Membership | undefined =>
      user?.memberships.find(({ companyId }) => companyId === selectedCompanyId) ??
      user?.memberships[0],
    /** A company whose data is on this phone although the user is no longer its member. */
    selectEndedCompany: ({ user, storedCompanies }): StoredCompany | undefined =>
      storedCompanies.find(
        stored =>
          stored.userId === user?.id &&
          !user.memberships.some(({ companyId }) => companyId === stored.companyId),
      ),
  },
});

export const {
  signedIn,
  userRefreshed,
  companySelected,
  companyRemoved,
  sessionExpired,
  signedOut,
} = sessionSlice.actions;
export const { selectMembership, selectEndedCompany } = sessionSlice.selectors;
