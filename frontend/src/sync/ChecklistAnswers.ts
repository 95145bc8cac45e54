/**
 * Saves the answers of one task's checklist. What is still being typed is held as a draft, so that
 * it counts towards Submit without being stored on every keystroke.
 */

import type { ChecklistItem } from '../api';
import { isItemBlockingSubmit } from '../utils/checklistRules';
import { Observable } from '../utils/Observable';
import { getTextLengthError } from '../utils/validation';
import type { AnswerInput } from './outbox/taskActions';

/** `numberValue` is NaN while its text is not a number in range. */
export type AnswerDraft = Partial<Pick<ChecklistItem, 'numberValue' | 'textValue' | 'note'>>;

type DraftsByItemId = Partial<Record<string, AnswerDraft>>;

function isTextTooLong(value: unknown): boolean {
  return typeof value === 'string' && getTextLengthError(value) !== undefined;
}

function isValueInvalid(value: unknown): boolean {
  return Number.isNaN(value) || isTextTooLong(value);
}

/** Returns undefined when no value of `draft` matches `predicate`. */
function filterDraft(
  draft: AnswerDraft,
  predicate: (value: unknown) => boolean,
): AnswerDraft | undefined {
  const entries = Object.entries(draft).filter(([, value]) => predicate(value));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function omitInvalidNumber(draft: AnswerDraft): AnswerDraft {
  const { numberValue, ...textFields } = draft;
  return Number.isNaN(numberValue) ? textFields : draft;
}

export function applyDraft(item: ChecklistItem, draft?: AnswerDraft): ChecklistItem {
  return draft ? { ...item, ...omitInvalidNumber(draft) } : item;
}

export function isChangedByDraft(item: ChecklistItem, draft?: AnswerDraft): boolean {
  const { numberValue, textValue, note } = applyDraft(item, draft);
  return (
    numberValue !== item.numberValue ||
    textValue?.trim() !== item.textValue?.trim() ||
    note?.trim() !== item.note?.trim()
  );
}

export function hasTooLongText(draft: AnswerDraft = {}): boolean {
  return Object.values(draft).some(isTextTooLong);
}

/** An invalid value blocks too, because the saved value is not the one on the screen. */
export function isDraftBlockingSubmit(item: ChecklistItem, draft?: AnswerDraft): boolean {
  return (
    Object.values(draft ?? {}).some(isValueInvalid) || isItemBlockingSubmit(applyDraft(item, draft))
  );
}

export class ChecklistAnswers extends Observable {
  private drafts: DraftsByItemId = {};
  private readonly pendingSaves = new Map<AnswerDraft, Promise<boolean>>();

  /** `saveAnswer` resolves to false when the answer was not stored. */
  constructor(readonly saveAnswer: (itemId: string, answer: AnswerInput) => Promise<boolean>) {
    super();
  }

  readonly getDrafts = (): DraftsByItemId => this.drafts;

  updateDraft(itemId: string, fields: AnswerDraft): void {
    this.setDraft(itemId, { ...this.drafts[itemId], ...fields });
  }

  /** Leaving a field and pressing Submit can coincide; both then wait for the same write. */
  saveDraft(itemId: string): Promise<boolean> {
    const draft = this.drafts[itemId];
    if (!draft) return Promise.resolve(true);
    const save = this.pendingSaves.get(draft) ?? this.writeDraft(itemId, draft);
    this.pendingSaves.set(draft, save);
    return save.finally(() => this.pendingSaves.delete(draft));
  }

  async saveAllDrafts(): Promise<boolean> {
    const results = await Promise.all(
      Object.keys(this.drafts).map((itemId) => this.saveDraft(itemId)),
    );
    return results.every(Boolean);
  }

  /** For a row that unmounts, and so loses the text of an invalid number. */
  async closeDraft(itemId: string): Promise<void> {
    const draft = this.drafts[itemId];
    if (draft) this.setDraft(itemId, omitInvalidNumber(draft));
    await this.saveDraft(itemId);
  }

  private async writeDraft(itemId: string, draft: AnswerDraft): Promise<boolean> {
    const answer = filterDraft(draft, (value) => !isValueInvalid(value));
    if (!answer) return true;

    const isSaved = await this.saveAnswer(itemId, answer);
    if (isSaved && this.drafts[itemId] === draft) {
      this.setDraft(itemId, filterDraft(draft, isValueInvalid));
    }
    return isSaved;
  }

  private setDraft(itemId: string, draft: AnswerDraft | undefined): void {
    this.drafts = { ...this.drafts, [itemId]: draft };
    this.notifyListeners();
  }
}
