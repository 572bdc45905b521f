/** SQLite takes 32,766 parameters in a statement, and no row has more than 32 columns. */
const ROWS_PER_STATEMENT = 1000;

/** Splits rows or ids so that each part fits in one statement. */
export function* statementChunks<T>(rows: T[]): Generator<T[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}

/** Reads by a list of values, which may be long, or empty. */
export async function readByEach<T>(
  values: (string | null | undefined)[],
  read: (some: string[]) => Promise<T[]>,
): Promise<T[]> {
  const rows: T[] = [];
  const distinct = [...new Set(values)].filter((value) => typeof value === 'string');
  for (const some of statementChunks(distinct)) rows.push(...(await read(some)));
  return rows;
}
