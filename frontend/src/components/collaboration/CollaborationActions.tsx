/** The buttons that raise a query on a task and delegate it. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Task } from '../../api';
import { isActionAllowed } from '../../utils/taskRules';
import Button from '../common/Button';
import Row from '../common/Row';
import DelegateSheet from './DelegateSheet';
import QuerySheet from './QuerySheet';

interface CollaborationActionsProps {
  task: Task;
}

export default function CollaborationActions({ task }: CollaborationActionsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'query' | 'delegate' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Row wrap>
      <Button
        variant="secondary"
        size="small"
        icon="help-circle-outline"
        label="Raise query"
        onPress={() => setOpenSheet('query')}
        style={styles.button}
      />
      {isActionAllowed(task, 'delegate') && (
        <Button
          variant="secondary"
          size="small"
          icon="swap-horizontal"
          label="Delegate"
          onPress={() => setOpenSheet('delegate')}
          style={styles.button}
        />
      )}
      <QuerySheet task={task} isOpen={openSheet === 'query'} onClose={closeSheet} />
      <DelegateSheet task={task} isOpen={openSheet === 'delegate'} onClose={closeSheet} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
