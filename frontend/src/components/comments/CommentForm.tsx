/** The text field of a new comment or reply, with the mention picker. It works offline. */

import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native';

import type { Task } from '../../api';
import { useCommentDraft } from '../../hooks/useCommentDraft';
import { useTaskActions } from '../../hooks/useTaskActions';
import {
  applyTextChange,
  EMPTY_COMMENT_DRAFT,
  findMentionSearchText,
  insertMention,
} from '../../utils/mentions';
import type { CommentDraft } from '../../utils/mentions';
import { getTextLengthError } from '../../utils/validation';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import TextField from '../common/TextField';
import MentionPicker from './MentionPicker';

interface CommentFormProps {
  task: Task;
  parentId: string | null;
  onPosted: () => void;
}

export default function CommentForm({ task, parentId, onPosted }: CommentFormProps): ReactElement {
  const { postComment } = useTaskActions();
  const [draft, setDraft] = useCommentDraft(task.id, parentId);
  const [isSaving, setIsSaving] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const body = draft.text.trim();

  function continueTyping(nextDraft: CommentDraft): void {
    setDraft(nextDraft);
    inputRef.current?.focus();
  }

  function handleMentionPress(): void {
    continueTyping(applyTextChange(draft, draft.text + (/\S$/.test(draft.text) ? ' @' : '@')));
  }

  async function submitComment(): Promise<void> {
    setIsSaving(true);
    const mentionIds = [...new Set(draft.mentions.map(({ memberId }) => memberId))];
    if (await postComment(task, { body, parentId, mentionIds })) {
      setDraft(EMPTY_COMMENT_DRAFT);
      onPosted();
    } else {
      setIsSaving(false);
    }
  }

  const lengthError = getTextLengthError(body);
  return (
    <>
      <MentionPicker
        task={task}
        searchText={findMentionSearchText(draft)}
        onPick={(member) => continueTyping(insertMention(draft, member))}
      />
      <TextField
        ref={inputRef}
        autoFocus
        multiline
        isLabelHidden
        label="Comment"
        placeholder="Type @ to mention someone"
        value={draft.text}
        error={lengthError}
        onChangeText={(text) => setDraft(applyTextChange(draft, text))}
        style={styles.input}
      />
      <Row>
        <IconButton
          variant="tinted"
          icon="at"
          label="Mention someone"
          onPress={handleMentionPress}
        />
        <Button
          label="Post"
          isBusy={isSaving}
          isDisabled={body === '' || lengthError !== undefined}
          onPress={() => void submitComment()}
          style={styles.postButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72, maxHeight: 120 },
  postButton: { flex: 1 },
});
