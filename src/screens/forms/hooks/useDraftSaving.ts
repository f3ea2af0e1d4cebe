import cloneDeep from 'lodash/cloneDeep';
import difference from 'lodash/difference';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useServices } from '../../../services/services';
import type { FormVersion } from '../../../state/api/generated/endpoints';
import { removeFiles } from '../../../state/files/removeFiles';
import { useWorkspace } from '../../../state/hooks';
import { selectQueuedWrites } from '../../../state/offlineQueue/queueSlice';
import { getFilePaths } from '../../../state/offlineQueue/writeHandlers';
import {
  formDraftRemoved,
  formDraftSaved,
  selectFormDraft,
  type AnswerInput,
} from '../../../state/slices/draftsSlice';
import { isBlankInput, isPhotoInput, type FillFormValues } from '../answerInputs';

function getPhotoPaths(inputs: AnswerInput[] = []): string[] {
  return inputs.filter(isPhotoInput).map(photo => photo.path);
}

/** Saves every change of `form` as the template's draft, and removes the photos that it drops. */
export function useDraftSaving(
  { subscribe }: UseFormReturn<FillFormValues>,
  {
    templateId,
    version,
    isEnabled,
  }: { templateId: string; version: FormVersion; isEnabled: boolean },
): void {
  const { store } = useWorkspace();
  const { fileStorage } = useServices();

  useEffect(() => {
    function saveDraft({ inputs }: FillFormValues) {
      const state = store.getState();
      const droppedPaths = difference(
        getPhotoPaths(selectFormDraft(state, templateId)?.inputs),
        getPhotoPaths(inputs),
        // A draft outlives its submission if the app is killed between storing one and removing the other.
        selectQueuedWrites(state).flatMap(getFilePaths),
      );
      // The store freezes what it holds, and the form goes on changing its own values.
      const draft = { version, inputs: cloneDeep(inputs) };
      store.dispatch(
        inputs.every(isBlankInput)
          ? formDraftRemoved(templateId)
          : formDraftSaved({ templateId, draft }),
      );
      void removeFiles(fileStorage, droppedPaths);
    }

    return isEnabled
      ? subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) })
      : undefined;
  }, [subscribe, store, fileStorage, templateId, version, isEnabled]);
}
