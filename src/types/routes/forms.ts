export type FormRoutes = {
  FormTemplate: { templateId: string };
  FormFill: { templateId: string; rejectedWriteId?: string };
  FormSubmission: { submissionId: string };
  /** Without `templateId` it builds a new form, from the starter template `starterName` if given. */
  FormBuilder: { templateId?: string; starterName?: string } | undefined;
};
