/** An unused invite: its code, who it is for, and Share, Copy and Revoke. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Invite } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useCurrentWorkspace } from '../../hooks/useSession';
import { formatDate } from '../../utils/formatters';
import { formatInviteCode, formatInviteMessage } from '../../utils/invites';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import AppRoleBadge from './AppRoleBadge';

interface InviteCardProps {
  invite: Invite;
  /** The job role and manager in words. */
  positionText: string;
  onRevoke: (invite: Invite) => void;
}

export default function InviteCard({
  invite,
  positionText,
  onRevoke,
}: InviteCardProps): ReactElement {
  const { sharing } = useDevice();
  const workspace = useCurrentWorkspace();
  const code = formatInviteCode(invite.code);

  function shareInvite(): void {
    sharing
      .shareText(formatInviteMessage(invite, workspace.name))
      .catch(() => showToast('error', 'Could not share the invite'));
  }

  function copyCode(): void {
    sharing.copyToClipboard(code).then(
      () => showToast('success', 'Code copied'),
      () => showToast('error', 'Could not copy the code'),
    );
  }

  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <AppText variant="stat" style={styles.code}>
            {code}
          </AppText>
          <AppRoleBadge appRole={invite.appRole} />
        </Row>
        {invite.displayName ? <AppText variant="title">{invite.displayName}</AppText> : null}
        <AppText variant="bodySmall" tone="secondary">
          {positionText}
        </AppText>
        <AppText variant="caption" tone="secondary">
          Works once, until {formatDate(invite.expiresAt)}
        </AppText>
      </Column>
      <Row wrap>
        <Button
          variant="secondary"
          size="small"
          icon="share-outline"
          label="Share"
          accessibilityLabel={`Share ${code}`}
          onPress={shareInvite}
          style={styles.action}
        />
        <Button
          variant="outline"
          size="small"
          icon="copy-outline"
          label="Copy"
          accessibilityLabel={`Copy ${code}`}
          onPress={copyCode}
          style={styles.action}
        />
        <IconButton
          icon="trash-outline"
          tone="error"
          label={`Revoke ${code}`}
          onPress={() => onRevoke(invite)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  action: { flexGrow: 1 },
});
