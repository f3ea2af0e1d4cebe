export type FormRoutes = {
  FormTemplate: { templateId: string };
  FormFill: { templateId: string; rejectedWriteId?: string };
};
