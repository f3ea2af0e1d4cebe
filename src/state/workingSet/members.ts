import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { getFirstName } from '../../utils/text';
import type { Member } from '../api/generated/endpoints';
import { useAppSelector } from '../hooks';
import { createRecordSet } from './createRecordSet';
import { findRecord } from './indexedRecords';

/** Active and removed members. A deleted account is not among them. */
export const memberSet = createRecordSet({
  name: 'members',
  tag: 'Members',
  request: { url: '/members' },
  getId: (member: Member) => member.userId,
  isNewer: (received, stored) => !shallowEqual(received, stored),
});

export const selectActiveMembers = createSelector([memberSet.selectAll], members =>
  members
    .filter(member => member.status === 'active')
    .sort((left, right) => left.displayName.localeCompare(right.displayName)),
);

/** Returns a function that names the author or assignee of a record. */
export function useMemberNames(): (userId: string, form?: 'full' | 'first') => string {
  const members = useAppSelector(state => state.members);
  return useCallback(
    (userId, form = 'full') => {
      const displayName = findRecord(members, userId)?.displayName;
      if (!displayName) {
        return members.isLoaded ? 'Former member' : 'A member';
      }
      return form === 'first' ? getFirstName(displayName) : displayName;
    },
    [members],
  );
}
