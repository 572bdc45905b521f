import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { runPortableDdl } from './portable-ddl';

const lengths = (...columns: string[]) =>
  columns.map((name) => `coalesce(octet_length("${name}"), 0)`).join(' + ');
const sumOver = (table: string, bytes: string) =>
  `(select coalesce(sum(${bytes}), 0) from "${table}" where "fundId" = funds.id)`;
const ENTRY_TEXTS = lengths('beneficiary', 'invoiceNo', 'note', 'lineItems', 'shares', 'searchText');

const STORAGE = `
  alter table funds add column "storedBytes" bigint not null default 0;
  alter table users add column "storedBytes" bigint not null default 0;
  alter table listings add column "imageBytes" integer not null default 0;

  update funds set "storedBytes" =
    ${sumOver('entries', `300 + ${ENTRY_TEXTS} + 10 * ${lengths('nameKeys')}`)}
    + ${sumOver('events', `300 + ${lengths('detail')}`)}
    + ${sumOver('importParts', lengths('data'))}
    + ${sumOver('receipts', '"sizeBytes"')};
`;

export function countStorage(db: Kysely<unknown>, engine: Engine): Promise<void> {
  return runPortableDdl(db, engine, STORAGE);
}
