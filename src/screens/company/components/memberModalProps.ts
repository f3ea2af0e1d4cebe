import type { Member } from '../../../state/api/generated/endpoints';

/** The props of a sheet or dialog that acts on one member. */
export interface MemberModalProps {
  member: Member;
  onClose(): void;
}
