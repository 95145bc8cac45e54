/** The answers being given on the task detail screen. */

import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import type { ChecklistItem } from '../api';
import { useDevice } from '../context/DeviceContext';
import {
  ChecklistAnswers,
  hasTooLongText,
  isChangedByDraft,
  isDraftBlockingSubmit,
} from '../sync/ChecklistAnswers';
import type { AnswerDraft } from '../sync/ChecklistAnswers';
import { useTaskActions } from './useTaskActions';

interface SubmitReadiness {
  blockingItems: ChecklistItem[];
  hasUnsavedAnswer: boolean;
  /** A text over the length limit is held only in memory. */
  hasTooLongAnswer: boolean;
}

/**
 * The first answer starts the task, so it waits for `confirmStart`. Drafts are also saved when the
 * keyboard hides, another screen opens or the app leaves the foreground: a field can keep its focus
 * through each of these.
 */
export function useChecklistAnswers(
  taskId: string,
  confirmStart: () => Promise<boolean>,
): ChecklistAnswers {
  const { appState } = useDevice();
  const navigation = useNavigation();
  const { answerItem } = useTaskActions();

  const answers = useMemo(
    () =>
      new ChecklistAnswers(
        async (itemId, answer) => (await confirmStart()) && answerItem(taskId, itemId, answer),
      ),
    [answerItem, confirmStart, taskId],
  );

  useEffect(() => {
    const saveDrafts = (): void => void answers.saveAllDrafts();
    const keyboardSubscription = Keyboard.addListener('keyboardDidHide', saveDrafts);
    const removeBlurListener = navigation.addListener('blur', saveDrafts);
    const removeAppStateListener = appState.subscribe((isActive) => {
      if (!isActive) saveDrafts();
    });
    return () => {
      keyboardSubscription.remove();
      removeBlurListener();
      removeAppStateListener();
    };
  }, [answers, appState, navigation]);

  return answers;
}

export function useAnswerDraft(answers: ChecklistAnswers, itemId: string): AnswerDraft | undefined {
  return useSyncExternalStore(answers.subscribe, () => answers.getDrafts()[itemId]);
}

export function useSubmitReadiness(
  answers: ChecklistAnswers,
  items: ChecklistItem[],
): SubmitReadiness {
  const drafts = useSyncExternalStore(answers.subscribe, answers.getDrafts);
  return {
    blockingItems: items.filter((item) => isDraftBlockingSubmit(item, drafts[item.id])),
    hasUnsavedAnswer: items.some((item) => isChangedByDraft(item, drafts[item.id])),
    hasTooLongAnswer: items.some((item) => hasTooLongText(drafts[item.id])),
  };
}
