import type { IconName } from '../../components/ui/Icon';
import type { Notification } from '../../state/api/generated/endpoints';
import type { Tone } from '../../theme';

interface NotificationKind {
  recordType: 'task' | 'leave' | 'item' | 'document';
  icon: IconName;
  tone: Tone;
  /** Says what happened. `dateText` is the day on which it happened. */
  describe(actorName: string, dateText: string): string;
}

export const NOTIFICATION_KINDS: Record<Notification['type'], NotificationKind> = {
  task_assigned: {
    recordType: 'task',
    icon: 'checkbox-outline',
    tone: 'info',
    describe: actorName => `${actorName} assigned this to you`,
  },
  task_commented: {
    recordType: 'task',
    icon: 'chatbubble-outline',
    tone: 'info',
    describe: actorName => `${actorName} commented`,
  },
  task_due: {
    recordType: 'task',
    icon: 'time-outline',
    tone: 'warning',
    describe: (_, dateText) => `Due ${dateText}`,
  },
  leave_requested: {
    recordType: 'leave',
    icon: 'sunny-outline',
    tone: 'secondary',
    describe: actorName => `${actorName} requested leave`,
  },
  leave_approved: {
    recordType: 'leave',
    icon: 'sunny-outline',
    tone: 'primary',
    describe: actorName => `${actorName} approved your leave`,
  },
  leave_rejected: {
    recordType: 'leave',
    icon: 'close',
    tone: 'error',
    describe: actorName => `${actorName} rejected your leave`,
  },
  leave_cancelled: {
    recordType: 'leave',
    icon: 'close',
    tone: 'warning',
    describe: actorName => `${actorName} cancelled your leave`,
  },
  stock_low: {
    recordType: 'item',
    icon: 'cube-outline',
    tone: 'warning',
    describe: () => 'Stock is running low',
  },
  document_expiring: {
    recordType: 'document',
    icon: 'document-text-outline',
    tone: 'error',
    describe: () => 'This document expires soon',
  },
};
