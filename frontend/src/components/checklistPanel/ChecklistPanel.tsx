/** A task's checklist as a virtualized list. The rest of the screen scrolls with it. */

import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { ChecklistItem, Task } from '../../api';
import { SPACING } from '../../styles/tokens';
import type { ChecklistAnswers } from '../../sync/ChecklistAnswers';
import { isActionAllowed } from '../../utils/taskRules';
import Column from '../common/Column';
import List from '../common/List';
import ProgressBar from '../common/ProgressBar';
import Section from '../common/Section';
import EditableItemRow from './EditableItemRow';
import ReadOnlyItemRow from './ReadOnlyItemRow';

interface ChecklistPanelProps {
  task: Task;
  answers: ChecklistAnswers;
  header: ReactElement;
  footer: ReactElement;
  onRefresh: () => Promise<unknown>;
  ref?: Ref<FlashListRef<ChecklistItem>>;
}

/** Room above the keyboard for the action bar and the focused field's error. */
const KEYBOARD_BOTTOM_OFFSET = 140;

function ChecklistScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_BOTTOM_OFFSET} />;
}

function ChecklistProgress({ task }: { task: Task }): ReactElement {
  const fraction = task.filledItemCount / task.checklistItemCount;
  const progressLabel = `${task.filledItemCount} of ${task.checklistItemCount}`;
  const flagPrefix = task.flaggedItemCount > 0 ? `${task.flaggedItemCount} flagged · ` : '';
  return (
    <Section title="Checklist" detail={flagPrefix + progressLabel}>
      <ProgressBar
        isLabelHidden
        label="Checklist"
        valueLabel={progressLabel}
        fraction={fraction}
        tone={fraction === 1 ? 'success' : 'accent'}
      />
    </Section>
  );
}

export default function ChecklistPanel({
  task,
  answers,
  header,
  footer,
  onRefresh,
  ref,
}: ChecklistPanelProps): ReactElement {
  const isEditable = isActionAllowed(task, 'fill');
  const hasItems = task.checklistItems.length > 0;

  // The key stops a recycled row from carrying one item's typed text to another.
  const renderItem = useCallback<ListRenderItem<ChecklistItem>>(
    ({ item }) =>
      isEditable ? (
        <EditableItemRow key={item.id} item={item} answers={answers} />
      ) : (
        <ReadOnlyItemRow item={item} />
      ),
    [answers, isEditable],
  );

  return (
    <List
      ref={ref}
      data={task.checklistItems}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      renderScrollComponent={ChecklistScrollView}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Column>
          {header}
          {hasItems && <ChecklistProgress task={task} />}
        </Column>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={hasItems && styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
