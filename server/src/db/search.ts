import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { splitSearchTerms } from '../text/searchText.ts';

/** Matches the rows whose `column`, built by `buildSearchText`, holds every word of `search`. */
export function matchSearch(column: string, search: string | undefined): RawBuilder<SqlBool> {
  const conditions = splitSearchTerms(search ?? '').map(term => {
    const pattern = `%${term.replace(/[\\%_]/g, '\\$&')}%`;
    return sql`${sql.ref(column)} like ${pattern}`;
  });
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
