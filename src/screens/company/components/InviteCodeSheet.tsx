import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAction } from '../../../components/feedback/useAction';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../services/services';
import type { Invite, SharedInviteCode } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { createStyles, radii, spacing } from '../../../theme';
import { formatFullTimestamp } from '../../../utils/dates';

export function InviteCodeSheet({
  invite,
  onClose,
}: {
  invite: Invite & SharedInviteCode;
  onClose(): void;
}): ReactElement {
  const { email, code, url, expiresAt } = invite;
  const styles = useStyles();
  const { sharing } = useServices();
  const { company } = useCurrentMember();
  const sheet = useSheet(onClose);
  const share = useAction('Couldn’t share the code.', () =>
    sharing.shareText(
      `Join ${company.name} on Firmhand: ${url}\n\nOr sign up in the app as ${email} and enter the code ${code}`,
    ),
  );

  return (
    <Sheet
      controller={sheet}
      title="Invitation code"
      subtitle={`Works only for ${email}`}
      footer={<Button label="Share" icon="share-outline" onPress={() => sheet.close(share.run)} />}
    >
      <View style={styles.codeBox}>
        <Text selectable variant="tabTitle" color="primary" align="center" style={styles.code}>
          {code}
        </Text>
      </View>
      <Text variant="detail" color="textTertiary">
        Valid until {formatFullTimestamp(expiresAt, company.timeZone)}. It replaces any code shared
        before; the one in the e-mail still works.
      </Text>
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  codeBox: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: colors.primaryTint },
  code: { letterSpacing: 2 },
}));
