import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FormVersion } from '../api/generated/endpoints';
import type { StoredFile } from '../files/useFileIntake';

/** An answer as its control holds it. A number is the text that was typed. */
export type AnswerInput = string | boolean | StoredFile | null;

/** A half-filled form. `inputs` follows the order of the version's fields. */
export interface FormDraft {
  version: FormVersion;
  inputs: AnswerInput[];
}

interface DraftsState {
  formDraftsByTemplateId: Record<string, FormDraft>;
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
});

export const { formDraftSaved, formDraftRemoved } = draftsSlice.actions;

export function selectFormDraft(
  state: { drafts: DraftsState },
  templateId: string,
): FormDraft | undefined {
  return state.drafts.formDraftsByTemplateId[templateId];
}

export function selectHasFormDraft(state: { drafts: DraftsState }, templateId: string): boolean {
  return selectFormDraft(state, templateId) !== undefined;
}
