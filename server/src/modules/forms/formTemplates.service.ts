import type { MemberContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/apiError.ts';
import type { Page } from '../../http/pagination.ts';
import { getCompanyRooms, getRoleRooms } from '../../realtime/realtime.ts';
import { ADMIN_ROLES } from '../members/roles.ts';
import type {
  CreateFormTemplateInput,
  FormTemplate,
  FormTemplateQuery,
  UpdateFormTemplateInput,
} from './forms.schemas.ts';
import { findState, findStatePage, lockState, saveState } from './formTemplates.queries.ts';
import {
  applyDiscardDraft,
  applyEdit,
  applyPublish,
  applyRetire,
  buildInitialState,
  buildTemplateView,
  type TemplateState,
} from './formTemplates.rules.ts';

export { findFieldHistories, type FieldHistory } from './formFields.queries.ts';

function requireView({ role }: MemberContext, state: TemplateState): FormTemplate {
  return requireFound(buildTemplateView(state, role), `templateId ${state.id}`);
}

async function storeState(transaction: MemberContext, state: TemplateState): Promise<void> {
  const { realtime, companyId } = transaction;
  await saveState(transaction, state);
  const rooms = state.lastPublished
    ? getCompanyRooms(companyId)
    : getRoleRooms(companyId, ADMIN_ROLES);
  realtime.emit(rooms, { name: 'refetch', payload: { tag: 'Forms' } });
}

function changeState(
  context: MemberContext,
  templateId: string,
  applyChange: (state: TemplateState) => TemplateState,
): Promise<TemplateState> {
  return runInTransaction(context, async transaction => {
    const state = requireFound(
      await lockState(transaction, templateId),
      `templateId ${templateId}`,
    );
    const changedState = { ...applyChange(state), revision: state.revision + 1 };
    await storeState(transaction, changedState);
    return changedState;
  });
}

export async function listTemplates(
  context: MemberContext,
  query: FormTemplateQuery,
): Promise<Page<FormTemplate>> {
  const page = await findStatePage(context, query);
  return { ...page, items: page.items.map(state => requireView(context, state)) };
}

/** A template that was never published exists only for admins. */
export async function getVisibleState(
  context: MemberContext,
  templateId: string,
): Promise<TemplateState> {
  const state = await findState(context, templateId);
  const isVisible = state && buildTemplateView(state, context.role);
  return requireFound(isVisible ? state : undefined, `templateId ${templateId}`);
}

export async function getTemplate(
  context: MemberContext,
  templateId: string,
): Promise<FormTemplate> {
  return requireView(context, await getVisibleState(context, templateId));
}

export function createTemplate(
  context: MemberContext,
  input: CreateFormTemplateInput,
): Promise<WriteResult<FormTemplate>> {
  return runIdempotentWrite(context, {
    id: input.id,
    request: ['createFormTemplate', input],
    read: transaction => getTemplate(transaction, input.id),
    write: async transaction => {
      const state = buildInitialState(context.companyId, input);
      await storeState(transaction, state);
      return requireView(context, state);
    },
  });
}

export async function updateTemplate(
  context: MemberContext,
  templateId: string,
  input: UpdateFormTemplateInput,
): Promise<FormTemplate> {
  return requireView(
    context,
    await changeState(context, templateId, state => applyEdit(state, input)),
  );
}

export async function publishTemplate(
  context: MemberContext,
  templateId: string,
): Promise<FormTemplate> {
  return requireView(context, await changeState(context, templateId, applyPublish));
}

export async function retireTemplate(
  context: MemberContext,
  templateId: string,
): Promise<FormTemplate> {
  return requireView(context, await changeState(context, templateId, applyRetire));
}

export async function discardDraft(context: MemberContext, templateId: string): Promise<void> {
  await changeState(context, templateId, applyDiscardDraft);
}
