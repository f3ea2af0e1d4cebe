import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { FormVersion } from '../api/generated/endpoints';
import type { StoredFile } from '../files/useFileIntake';
import { writeSubmitted, writeWithdrawn } from '../offlineQueue/queueSlice';

/** An answer as its control holds it. A number is the text that was typed. */
export type AnswerInput = string | boolean | StoredFile | null;

/** A half-filled form. `inputs` follows the order of the version's fields. */
export interface FormDraft {
  version: FormVersion;
  inputs: AnswerInput[];
}

interface DraftsState {
  /**
   * A draft `isSubmitted` once its submission is queued. It is then no longer offered, so killing
   * the app during the first attempt cannot lead to a second submission.
   */
  formDraftsByTemplateId: Record<string, FormDraft & { isSubmitted?: boolean }>;
}

const initialState: DraftsState = { formDraftsByTemplateId: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    formDraftSaved(state, { payload }: PayloadAction<{ templateId: string; draft: FormDraft }>) {
      state.formDraftsByTemplateId[payload.templateId] = payload.draft;
    },
    formDraftRemoved(state, { payload: templateId }: PayloadAction<string>) {
      delete state.formDraftsByTemplateId[templateId];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(writeSubmitted, writeWithdrawn),
      (state, { type, payload: write }) => {
        const draft =
          write.kind === 'createFormSubmission' &&
          state.formDraftsByTemplateId[write.payload.templateId];
        if (draft) {
          draft.isSubmitted = type === writeSubmitted.type;
        }
      },
    ),
});

export const { formDraftSaved, formDraftRemoved } = draftsSlice.actions;

export function selectFormDraft(
  state: { drafts: DraftsState },
  templateId: string,
): FormDraft | undefined {
  const draft = state.drafts.formDraftsByTemplateId[templateId];
  return draft?.isSubmitted ? undefined : draft;
}

export function selectHasFormDraft(state: { drafts: DraftsState }, templateId: string): boolean {
  return selectFormDraft(state, templateId) !== undefined;
}
