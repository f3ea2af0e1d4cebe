import { formSubmissionApi } from '../../api/formSubmissionApi';
import type { FormValues, FormVersion } from '../../api/generated/endpoints';
import { prependToPages } from '../../api/prependToPages';
import { getPayloadFilePaths, sendWithFiles, type FilesPayload } from '../../files/sendWithFiles';
import type { StoredFile } from '../../files/useFileIntake';
import type { WriteHandlers } from '../queuedWrite';

export interface SubmissionPayload extends FilesPayload {
  templateId: string;
  /** The version that was filled in. The working set may since have moved on to another. */
  version: FormVersion;
  /** Every answer except the photos. */
  values: FormValues;
  files: (StoredFile & { fieldKey: string })[];
}

export interface FormWritePayloads {
  createFormSubmission: SubmissionPayload;
}

const { endpoints, util } = formSubmissionApi;

function buildValues({ values, files }: SubmissionPayload, fileRefs: string[]): FormValues {
  const photoEntries = files.map(({ fieldKey }, index) => [fieldKey, fileRefs[index]]);
  return Object.fromEntries([...Object.entries(values), ...photoEntries]);
}

export const formWriteHandlers: WriteHandlers<FormWritePayloads> = {
  createFormSubmission: {
    getFilePaths: getPayloadFilePaths,
    async send(payload, context) {
      const { store, recordId, at } = context;
      const submission = await sendWithFiles(payload, context, fileRefs => {
        const args = {
          id: payload.templateId,
          createFormSubmissionInput: {
            id: recordId,
            at,
            templateVersion: payload.version.version,
            values: buildValues(payload, fileRefs),
          },
        };
        return store
          .dispatch(endpoints.createFormSubmission.initiate(args, { track: false }))
          .unwrap();
      });
      store.dispatch(
        util.upsertQueryEntries([
          { endpointName: 'getFormSubmission', arg: { id: recordId }, value: submission },
        ]),
      );
      store.dispatch(
        util.updateQueryData('listFormSubmissionsPages', { id: payload.templateId }, data =>
          prependToPages(data, submission),
        ),
      );
    },
  },
};
