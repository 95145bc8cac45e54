/** The members whose name matches the text typed after "@". */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Member, Task } from '../../api';
import { useMemberLookup, useMembers } from '../../hooks/useMembers';
import { useCurrentMember } from '../../hooks/useSession';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import { APP_ROLE_LABELS } from '../../utils/appRoles';
import { listMentionableMembers } from '../../utils/mentions';
import { filterBySearchText } from '../../utils/search';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Column from '../common/Column';
import PressableScale from '../common/PressableScale';

interface MentionPickerProps {
  task: Task;
  /** Null hides the picker. */
  searchText: string | null;
  onPick: (member: Member) => void;
}

/** As many rows as fit above the text field and the keyboard. */
const MAX_ROW_COUNT = 3;

export default function MentionPicker({
  task,
  searchText,
  onPick,
}: MentionPickerProps): ReactElement | null {
  const currentMember = useCurrentMember();
  const { data: members = [] } = useMembers();
  const { getMemberName } = useMemberLookup();
  if (searchText === null) return null;

  const participantIds = [task.assigneeId, task.creatorId, ...task.followerIds];
  const getRank = ({ id }: Member): number => (participantIds.includes(id) ? 0 : 1);
  const candidates = listMentionableMembers(members, task)
    .filter(({ id }) => id !== currentMember.id)
    .sort((a, b) => getRank(a) - getRank(b));
  const matches = filterBySearchText(candidates, searchText, (member) => member.displayName);
  if (matches.length === 0) return null;

  function describeMember({ appRole, managerId }: Member): string {
    const roleLabel = APP_ROLE_LABELS[appRole];
    return managerId ? `${roleLabel} · reports to ${getMemberName(managerId)}` : roleLabel;
  }

  return (
    <Column gap="none">
      {matches.slice(0, MAX_ROW_COUNT).map((member) => (
        <PressableScale
          key={member.id}
          accessibilityLabel={`Mention ${member.displayName}, ${describeMember(member)}`}
          onPress={() => onPick(member)}
          style={styles.row}
        >
          <Avatar name={member.displayName} size="small" />
          <Column flex={1} gap="none">
            <AppText weight="600" numberOfLines={1}>
              {member.displayName}
            </AppText>
            <AppText variant="caption" tone="secondary" numberOfLines={1}>
              {describeMember(member)}
            </AppText>
          </Column>
        </PressableScale>
      ))}
      {matches.length > MAX_ROW_COUNT && (
        <AppText
          variant="caption"
          tone="secondary"
        >{`Keep typing to find ${matches.length - MAX_ROW_COUNT} more`}</AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
});
