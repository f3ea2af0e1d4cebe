import { sql } from 'kysely';
import type { CompanyScope, MemberContext } from '../../context.ts';
import { matchSearch } from '../../db/search.ts';
import { buildPage, decodeCursor, TextCursorSchema, type Page } from '../../http/pagination.ts';
import { buildSearchText } from '../../text/searchText.ts';
import type { FormField, FormTemplateQuery, FormVersion } from './forms.schemas.ts';
import type { TemplateState } from './formTemplates.rules.ts';

function selectVersionObject(offsetFromPublished: 0 | 1) {
  return sql<FormVersion | null>`(
    select json_build_object('version', version, 'name', name, 'fields', fields)
    from form_versions
    where (company_id, template_id, version) =
      (template.company_id, template.id, template.published_version + ${sql.lit(offsetFromPublished)})
  )`;
}

function selectStates({ db, companyId }: CompanyScope) {
  return db
    .selectFrom('formTemplates as template')
    .select(['id', 'template.companyId', 'everyoneSeesSubmissions', 'revision', 'retired'])
    .select([selectVersionObject(0).as('lastPublished'), selectVersionObject(1).as('draft')])
    .where('template.companyId', '=', companyId);
}

/** Searches and sorts by the name that the role sees, which for an admin is the draft's. */
export async function findStatePage(
  context: MemberContext,
  query: FormTemplateQuery,
): Promise<Page<TemplateState>> {
  const lastKey = decodeCursor(query.cursor, TextCursorSchema);
  const visibleVersion = context.role === 'admin' ? 'latestVersion' : 'publishedVersion';
  let select = selectStates(context)
    .innerJoin('formVersions as visible', join =>
      join
        .onRef('visible.companyId', '=', 'template.companyId')
        .onRef('visible.templateId', '=', 'template.id')
        .onRef('visible.version', '=', visibleVersion),
    )
    .select('searchText')
    .where(matchSearch('searchText', query.search))
    .orderBy('searchText')
    .orderBy('id')
    .limit(query.limit + 1);
  if (lastKey) {
    select = select.where(sql<boolean>`(search_text, id) > (${sql.join(lastKey)})`);
  }
  const page = buildPage(await select.execute(), query.limit, row => [row.searchText, row.id]);
  return { ...page, items: page.items.map(({ searchText, ...state }) => state) };
}

export function findState(
  scope: CompanyScope,
  templateId: string,
): Promise<TemplateState | undefined> {
  return selectStates(scope).where('id', '=', templateId).executeTakeFirst();
}

/** The lock is a statement of its own, so that the read sees the versions its last holder wrote. */
export async function lockState(
  scope: CompanyScope,
  templateId: string,
): Promise<TemplateState | undefined> {
  await scope.db
    .selectFrom('formTemplates')
    .select('id')
    .where('companyId', '=', scope.companyId)
    .where('id', '=', templateId)
    .forNoKeyUpdate()
    .execute();
  return findState(scope, templateId);
}

export function getVersion(
  { db, companyId }: CompanyScope,
  templateId: string,
  version: number,
): Promise<FormVersion> {
  return db
    .selectFrom('formVersions')
    .select(['version', 'name', 'fields'])
    .where(eb => eb.and({ companyId, templateId, version }))
    .$narrowType<{ fields: FormField[] }>()
    .executeTakeFirstOrThrow();
}

/** Stores the template and its draft. A template that has no version left is deleted. */
export async function saveState(
  { db, companyId }: CompanyScope,
  { lastPublished, draft, ...settings }: TemplateState,
): Promise<void> {
  const templateId = settings.id;
  if (!lastPublished && !draft) {
    await db
      .deleteFrom('formTemplates')
      .where(eb => eb.and({ companyId, id: templateId }))
      .execute();
    return;
  }
  const publishedVersion = lastPublished?.version ?? 0;
  const row = { ...settings, publishedVersion, latestVersion: draft?.version ?? publishedVersion };
  await db
    .insertInto('formTemplates')
    .values(row)
    .onConflict(conflict => conflict.columns(['companyId', 'id']).doUpdateSet(row))
    .execute();
  await db
    .deleteFrom('formVersions')
    .where(eb => eb.and({ companyId, templateId }))
    .where('version', '>', publishedVersion)
    .execute();
  if (draft) {
    await db
      .insertInto('formVersions')
      .values({
        ...draft,
        companyId,
        templateId,
        fields: JSON.stringify(draft.fields),
        searchText: buildSearchText(draft.name),
      })
      .execute();
  }
}
