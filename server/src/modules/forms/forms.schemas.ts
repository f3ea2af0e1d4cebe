import { z } from '@hono/zod-openapi';
import { isPlainObject, uniq } from 'es-toolkit';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createStringSchema,
  createTextSchema,
  IdSchema,
  SearchSchema,
  TimestampSchema,
} from '../../http/schemas.ts';

const MAX_FIELD_COUNT = 50;
const MAX_OPTION_COUNT = 30;
/** A JSON number holds 15 digits exactly. */
const MAX_NUMBER = 999_999_999_999_999;
const MAX_DECIMALS = 6;

const FieldKeySchema = createTextSchema(64);

function areUnique(texts: string[]): boolean {
  return uniq(texts).length === texts.length;
}

const FormFieldSchema = z
  .object({
    key: FieldKeySchema,
    label: createTextSchema(120),
    type: z
      .enum(['text', 'number', 'date', 'choice', 'checkbox', 'photo'])
      .openapi('FormFieldType'),
    required: z.boolean().default(false),
    options: z
      .array(createTextSchema(80))
      .max(MAX_OPTION_COUNT)
      .refine(areUnique, 'must be unique')
      .optional(),
  })
  .refine(({ type, options = [] }) => (type === 'choice') === options.length > 0, {
    path: ['options'],
    message: 'must hold at least one option for type choice, and none for other types',
  })
  .openapi('FormField');
export type FormField = z.infer<typeof FormFieldSchema>;

const FormVersionSchema = z
  .object({ version: z.int(), name: z.string(), fields: z.array(FormFieldSchema) })
  .openapi('FormVersion');
export type FormVersion = z.infer<typeof FormVersionSchema>;

export const FormTemplateSchema = z
  .object({
    id: IdSchema,
    companyId: IdSchema,
    ...FormVersionSchema.shape,
    status: z.enum(['draft', 'published', 'retired']),
    published: z.union([FormVersionSchema, z.null()]).describe('The version that members fill in.'),
    everyoneSeesSubmissions: z.boolean(),
    revision: z.int(),
  })
  .describe('A template at the latest version that the caller may see. Only admins see drafts.')
  .openapi('FormTemplate');
export type FormTemplate = z.infer<typeof FormTemplateSchema>;

export const FormTemplatePageSchema = createPageSchema(FormTemplateSchema, 'FormTemplatePage');

export const FormTemplateQuerySchema = PageQuerySchema.extend({ search: SearchSchema });
export type FormTemplateQuery = z.infer<typeof FormTemplateQuerySchema>;

const templateFields = {
  name: createTextSchema(120),
  fields: z
    .array(FormFieldSchema)
    .max(MAX_FIELD_COUNT)
    .refine(fields => areUnique(fields.map(field => field.key)), 'keys must be unique'),
  everyoneSeesSubmissions: z.boolean(),
};

export const CreateFormTemplateInputSchema = z
  .object({ id: IdSchema, ...templateFields })
  .partial({ everyoneSeesSubmissions: true })
  .openapi('CreateFormTemplateInput');
export type CreateFormTemplateInput = z.infer<typeof CreateFormTemplateInputSchema>;

export const UpdateFormTemplateInputSchema = z
  .object({
    ...templateFields,
    expectedRevision: z.int().describe('The revision that the admin started editing from.'),
  })
  .partial()
  .openapi('UpdateFormTemplateInput');
export type UpdateFormTemplateInput = z.infer<typeof UpdateFormTemplateInputSchema>;

export const TextAnswerSchema = createStringSchema(2000);
export const NumberAnswerSchema = z
  .number()
  .min(-MAX_NUMBER)
  .max(MAX_NUMBER)
  .refine(
    value => Number(value.toFixed(MAX_DECIMALS)) === value,
    `must have at most ${MAX_DECIMALS} decimals`,
  );

const AnswerSchema = z.union([TextAnswerSchema, NumberAnswerSchema, z.boolean(), z.null()]);
export type FormAnswer = z.infer<typeof AnswerSchema>;

// Answers are validated as a Map, because `z.record` drops the key `__proto__`.
const FormValuesSchema = z
  .custom<object>(
    values => isPlainObject(values) && Object.keys(values).length <= MAX_FIELD_COUNT,
    `must be an object of at most ${MAX_FIELD_COUNT} answers`,
  )
  .transform(values => new Map(Object.entries(values)))
  .pipe(z.map(FieldKeySchema, AnswerSchema))
  .transform(answers => Object.fromEntries(answers))
  .openapi('FormValues', {
    type: 'object',
    description:
      'Answers by field key. A date is YYYY-MM-DD, a choice is its option, and a photo is a fileRef.',
    maxProperties: MAX_FIELD_COUNT,
    additionalProperties: {
      anyOf: [
        { $ref: '#/components/schemas/FormTextAnswer' },
        { $ref: '#/components/schemas/FormNumberAnswer' },
        { type: 'boolean' },
        { type: 'null' },
      ],
    },
  });
export type FormValues = z.infer<typeof FormValuesSchema>;

export const FormSubmissionSchema = z
  .object({
    id: IdSchema,
    templateId: IdSchema,
    templateVersion: z.int(),
    values: FormValuesSchema,
    submittedBy: IdSchema,
    at: TimestampSchema,
  })
  .openapi('FormSubmission');
export type FormSubmission = z.infer<typeof FormSubmissionSchema>;

export const FormSubmissionPageSchema = createPageSchema(
  FormSubmissionSchema,
  'FormSubmissionPage',
);

export const FormSubmissionDetailSchema = z
  .object({
    ...FormSubmissionSchema.shape,
    templateName: z.string(),
    fields: z.array(FormFieldSchema),
  })
  .describe('A submission with the name and the fields of the version that it was filled in.')
  .openapi('FormSubmissionDetail');
export type FormSubmissionDetail = z.infer<typeof FormSubmissionDetailSchema>;

export const CreateFormSubmissionInputSchema = z
  .object({
    id: IdSchema,
    templateVersion: z.int32().min(1),
    values: FormValuesSchema,
    at: TimestampSchema.optional(),
  })
  .openapi('CreateFormSubmissionInput');
export type CreateFormSubmissionInput = z.infer<typeof CreateFormSubmissionInputSchema>;
