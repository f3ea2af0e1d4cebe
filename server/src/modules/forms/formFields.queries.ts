import { sql } from 'kysely';
import type { CompanyScope } from '../../context.ts';
import type { FormField } from './forms.schemas.ts';

export interface FieldHistory extends Pick<FormField, 'key' | 'type' | 'label'> {
  /** The versions that have this key with this type, the latest first. */
  versions: number[];
}

/**
 * Lists each key and type that a template had up to `lastVersion`, under its latest label: first
 * the fields of `lastVersion` in their order, then those that were removed.
 */
export async function findFieldHistories(
  { db, companyId }: CompanyScope,
  templateId: string,
  lastVersion: number,
  limit: number,
): Promise<FieldHistory[]> {
  const { rows } = await sql<FieldHistory>`
    select field->>'key' as key, field->>'type' as type,
      (array_agg(field->>'label' order by version desc))[1] as label,
      array_agg(version order by version desc) as versions
    from form_versions, jsonb_array_elements(fields) with ordinality as element (field, index)
    where company_id = ${companyId} and template_id = ${templateId} and version <= ${lastVersion}
    group by 1, 2
    order by max(version) desc, (array_agg(index order by version desc))[1]
    limit ${limit}
  `.execute(db);
  return rows;
}
