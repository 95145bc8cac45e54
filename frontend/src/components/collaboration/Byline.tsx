/** A member's avatar and name, with the time at which they wrote something. */

import type { ReactElement, ReactNode } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Column from '../common/Column';
import Row from '../common/Row';

interface BylineProps {
  memberId: string;
  timestamp: string;
  trailing?: ReactNode;
}

export default function Byline({ memberId, timestamp, trailing }: BylineProps): ReactElement {
  const name = useMemberLookup().getMemberName(memberId);
  const { formatDateTime } = useFormatters();
  return (
    <Row>
      <Avatar name={name} size="small" />
      <Column flex={1} gap="none">
        <AppText weight="600" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {formatDateTime(timestamp)}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}
