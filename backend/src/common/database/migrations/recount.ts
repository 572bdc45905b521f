/**
 * For a migration after which entries count or fold differently. The server then adds all totals up again
 * from the entries before it listens. Migrations that have run hold this text, so it never changes.
 */
export const RECOUNT = `
  delete from totals;
  delete from jobs where type = 'recount';
  insert into jobs (id, type, state) values ('recount', 'recount', '{}');
`;
