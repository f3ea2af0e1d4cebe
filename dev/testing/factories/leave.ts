import { v4 as generateUuid } from 'uuid';

/** The default period is Monday 18 to Friday 22 January 2027. */
export function createTestLeave(member, values = {}) {
  return member.call('createLeaveRequest', {
    createLeaveRequestInput: {
      id: generateUuid(),
      type: 'annual',
      start: '2027-01-18',
      end: '2027-01-22',
      ...values,
    },
  });
}
