import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '../../../components/feedback/SyncBadge';
import { Column, Row, WrappingRow } from '../../../components/layout/Stacks';
import { Avatar } from '../../../components/ui/Avatar';
import { Text } from '../../../components/ui/Text';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { spacing, useFlexibleStyle } from '../../../theme';
import { formatShortTimestamp } from '../../../utils/dates';
import type { ListedComment } from '../hooks/useCommentList';

export function CommentRow({ comment }: { comment: ListedComment }): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  const { company } = useCurrentMember();
  const getMemberName = useMemberNames();
  const authorName = getMemberName(comment.userId);

  return (
    <Row align="flex-start" style={styles.row}>
      <Avatar name={authorName} size={36} />
      <Column gap="xs" isFlexible>
        <WrappingRow gap="sm" rowGap={0}>
          <Text variant="rowTitle" numberOfLines={1} style={flexibleStyle}>
            {authorName}
          </Text>
          {comment.syncStatus ? (
            <SyncBadge status={comment.syncStatus} />
          ) : (
            <Text variant="detail" color="textTertiary">
              {formatShortTimestamp(comment.at, company.timeZone)}
            </Text>
          )}
        </WrappingRow>
        <Text variant="rowTitle" weight="regular" color="textSecondary" selectable>
          {comment.text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
