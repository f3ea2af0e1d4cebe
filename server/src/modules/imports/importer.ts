import type { MemberContext } from '../../context.ts';
import type { ImportField, ImportQuery } from './imports.schemas.ts';
import type { RowReader } from './rowReader.ts';

export interface FieldDefinition {
  field: ImportField;
  /** The template's header, then others that match, the likeliest first. */
  headers: [string, ...string[]];
  isRequired?: boolean;
  isNumeric?: boolean;
  /** Matches the part of a cell's text that is not part of the value. */
  ignoredPattern?: RegExp;
}

export interface RecordWrite<Values, Stored> {
  /** The matched record. */
  stored?: Stored;
  /** What the record holds after the import. */
  values: Values;
}

/** What is particular to importing one kind of record. */
export interface Importer<Values, Stored extends Values> {
  name: string;
  fields: FieldDefinition[];
  /**
   * Loads the records that `rows` may match, and returns a function to call on each row in order.
   * That function reports faults to the row, whose write is then discarded.
   */
  createPlanner(
    context: MemberContext,
    rows: RowReader[],
    query: ImportQuery,
  ): Promise<(row: RowReader) => RecordWrite<Values, Stored>>;
  store(transaction: MemberContext, writes: RecordWrite<Values, Stored>[]): Promise<void>;
}
