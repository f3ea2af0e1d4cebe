import { uniq } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import { matchSearch } from '../../db/search.ts';
import { normalizeSearchText, splitSearchTerms } from '../../text/searchText.ts';

/** A shorter prefix would match most PDFs, so a shorter word must match whole. */
const MIN_PREFIX_LENGTH = 3;

/** Each ideograph counts as a word, because its scripts use no spaces. */
function splitWords(text: string): string[] {
  const spacedText = normalizeSearchText(text).replace(/\p{Ideographic}/gu, ' $& ');
  return uniq(spacedText.match(/[\p{L}\p{M}\p{N}]{1,60}/gu) ?? []);
}

function matchTerm(companyId: string, term: string): RawBuilder<SqlBool> {
  const matchesTitleOrTag = matchSearch('searchText', term);
  const textQuery = splitWords(term)
    .map(word => (word.length < MIN_PREFIX_LENGTH ? `'${word}'` : `'${word}':*`))
    .join(' & ');
  if (!textQuery) {
    return matchesTitleOrTag;
  }
  // The inner select hides the query from the planner, which for a frequent word would otherwise
  // skip the index and decompress the words of every PDF.
  return sql<SqlBool>`(${matchesTitleOrTag} or id in (
    select document_id from archive_document_texts
    where company_id = ${companyId} and words @@ (select ${textQuery}::tsquery)
  ))`;
}

/** Matches the documents that hold every word of `search` in their title, tags or PDF text. */
export function matchDocumentSearch(companyId: string, search = ''): RawBuilder<SqlBool> {
  const conditions = uniq(splitSearchTerms(search)).map(term => matchTerm(companyId, term));
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** Does nothing if the document was deleted or already has its text. */
export async function insertDocumentText(
  db: Database,
  documentId: string,
  text: string,
): Promise<void> {
  await sql`
    insert into archive_document_texts (document_id, company_id, words)
    select id, company_id, array_to_tsvector(${splitWords(text)}::text[])
    from archive_documents where id = ${documentId} for key share
    on conflict do nothing
  `.execute(db);
}
