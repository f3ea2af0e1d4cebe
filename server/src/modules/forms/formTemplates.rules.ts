import { ApiError } from '../../http/apiError.ts';
import type { Role } from '../members/roles.ts';
import type {
  CreateFormTemplateInput,
  FormTemplate,
  FormVersion,
  UpdateFormTemplateInput,
} from './forms.schemas.ts';

/** A template as it is stored, before it is narrowed to what a role may see. */
export interface TemplateState extends Pick<
  FormTemplate,
  'id' | 'companyId' | 'everyoneSeesSubmissions' | 'revision'
> {
  lastPublished: FormVersion | null;
  draft: FormVersion | null;
  retired: boolean;
}

/** Returns undefined if `role` may see no version of the template. */
export function buildTemplateView(state: TemplateState, role: Role): FormTemplate | undefined {
  const { lastPublished, draft, retired, ...settings } = state;
  const published = retired ? null : lastPublished;
  if (draft && role === 'admin') {
    return { ...settings, ...draft, status: 'draft', published };
  }
  const status = retired ? 'retired' : 'published';
  return lastPublished ? { ...settings, ...lastPublished, status, published } : undefined;
}

export function buildInitialState(
  companyId: string,
  input: CreateFormTemplateInput,
): TemplateState {
  const { id, name, fields, everyoneSeesSubmissions = false } = input;
  const draft = { version: 1, name, fields };
  return {
    id,
    companyId,
    everyoneSeesSubmissions,
    revision: 1,
    lastPublished: null,
    draft,
    retired: false,
  };
}

function serializeContent(version: FormVersion | null): string {
  const fields = version?.fields.map(({ key, label, type, required, options = [] }) => [
    key,
    label,
    type,
    required,
    options,
  ]);
  return JSON.stringify([version?.name, fields]);
}

/**
 * The name and the fields go into the draft, which exists only while it differs from the last
 * published version. A repeated edit changes nothing and so is no conflict.
 */
export function applyEdit(state: TemplateState, input: UpdateFormTemplateInput): TemplateState {
  const {
    expectedRevision = state.revision,
    everyoneSeesSubmissions = state.everyoneSeesSubmissions,
    ...content
  } = input;
  const latest = state.draft ?? requirePublished(state);
  const edited = { ...latest, ...content, version: (state.lastPublished?.version ?? 0) + 1 };
  if (
    expectedRevision !== state.revision &&
    serializeContent(edited) !== serializeContent(latest)
  ) {
    const message = `expectedRevision ${expectedRevision} differs from revision ${state.revision} of templateId ${state.id}`;
    throw new ApiError('template_version_conflict', message);
  }
  const isPublishedContent = serializeContent(edited) === serializeContent(state.lastPublished);
  return { ...state, everyoneSeesSubmissions, draft: isPublishedContent ? null : edited };
}

function requireDraft({ id, draft }: TemplateState): FormVersion {
  if (!draft) {
    throw new ApiError('template_has_no_draft', `templateId ${id} has no draft`);
  }
  return draft;
}

/** Returns the last published version, or throws if `version` was never published. */
export function requirePublished({ id, lastPublished }: TemplateState, version = 1): FormVersion {
  if (!lastPublished || version > lastPublished.version) {
    throw new ApiError(
      'template_not_published',
      `version ${version} of templateId ${id} is not published`,
    );
  }
  return lastPublished;
}

/** Freezes the draft. A retired template without one returns at its last version. */
export function applyPublish(state: TemplateState): TemplateState {
  const version = state.retired && !state.draft ? requirePublished(state) : requireDraft(state);
  if (version.fields.length === 0) {
    throw new ApiError(
      'template_has_no_fields',
      `the draft of templateId ${state.id} has no fields`,
    );
  }
  return { ...state, lastPublished: version, draft: null, retired: false };
}

export function applyRetire(state: TemplateState): TemplateState {
  requirePublished(state);
  return { ...state, draft: null, retired: true };
}

export function applyDiscardDraft(state: TemplateState): TemplateState {
  requireDraft(state);
  return { ...state, draft: null };
}
