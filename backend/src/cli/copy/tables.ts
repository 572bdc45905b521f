import { sql, type TableMetadata } from 'kysely';
import type { Reader } from '../../common/database/database';

/** The tables of the schema that Fundbook uses on a PostgreSQL, each after those that it refers to. */
export async function tablesInOrder(postgres: Reader): Promise<TableMetadata[]> {
  const { rows: links } = await sql<{ child: string; parent: string }>`
    select child.relname as child, parent.relname as parent from pg_constraint
    join pg_class as child on child.oid = conrelid join pg_class as parent on parent.oid = confrelid
    where contype = 'f' and pg_table_is_visible(conrelid)`.execute(postgres);
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(postgres);
  const tables = (await postgres.introspection.getTables()).filter(({ schema }) => schema === rows[0]?.name);

  const unplaced = new Map(tables.filter(({ isView }) => !isView).map((table) => [table.name, table]));
  function withParents(name: string): TableMetadata[] {
    const table = unplaced.get(name);
    if (!table) return [];
    unplaced.delete(name);
    return [...links.flatMap(({ child, parent }) => (child === name ? withParents(parent) : [])), table];
  }
  return tables.flatMap(({ name }) => withParents(name));
}
