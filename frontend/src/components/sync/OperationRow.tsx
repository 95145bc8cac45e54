/** One queued change: what was entered, when, and its photo. */
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import type { OutboxOperation } from '../../sync/outbox/operation';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';
import { describeChange } from './describeChange';
import QueuedPhoto from './QueuedPhoto';

interface OperationRowProps {
  operation: OutboxOperation;
}

export default function OperationRow({ operation }: OperationRowProps): ReactElement {
  const { formatDateTime, formatNumber } = useFormatters();
  const { getMemberName } = useMemberLookup();
  const { change, failure, performedAt, uploads } = operation;
  const { title, detail } = describeChange(change, { formatNumber, getMemberName });
  const photo = uploads.find((upload) => upload.type === 'image');
  const tone = failure ? 'error' : 'secondary';

  return (
    <Row gap="md" align="flex-start">
      <Icon name={failure ? 'alert-circle' : 'time-outline'} tone={tone} />
      <Column flex={1} gap="none">
        <AppText weight="600">{title}</AppText>
        {detail ? <AppText selectable>{detail}</AppText> : null}
        <AppText variant="caption" tone={tone}>
          {formatDateTime(performedAt)} · {failure ? 'Refused' : 'Waiting'}
        </AppText>
      </Column>
      {photo && <QueuedPhoto mediaKey={photo.mediaKey} />}
    </Row>
  );
}
