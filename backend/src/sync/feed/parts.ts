import { fundChangesSchema, fundPartsSchema, type FundParts } from '@fundbook/shared';
import { categoriesOf, toFundCategory } from '../../ledger/categories';
import { readFundPlaces } from '../../ledger/places';
import type { Reader } from '../../common/database/database';
import { selectMembers } from '../../sharing/members/service';
import { readPeople } from '../../ledger/people';
import { readFundCharges, readFundPlans } from '../../sharing/dues/sources';
import { readBudgets } from '../../books/budgets/rows';
import { readSchedules } from '../../ledger/schedules/rows';

interface PartSource<T> {
  /** The types of the events that change it. */
  changedBy: RegExp;
  read(tx: Reader, fundId: string): Promise<T>;
}

const SOURCES: { [Name in keyof FundParts]: PartSource<FundParts[Name]> } = {
  members: {
    changedBy: /^(member|role|ownership)_/,
    read: (tx, fundId) => selectMembers(tx, fundId).orderBy('joinedAt').orderBy('userId').execute(),
  },
  people: { changedBy: /^(member|people|person)_/, read: readPeople },
  places: { changedBy: /^(place|reconciliation)_/, read: readFundPlaces },
  schedules: { changedBy: /^(schedule_|occurrences?_|import_undone)/, read: readSchedules },
  budgets: { changedBy: /^budget_/, read: readBudgets },
  duesPlans: {
    changedBy: /^(dues_|people_merged|person_claimed)/,
    read: readFundPlans,
  },
  charges: {
    changedBy: /^(charge_|people_merged|person_claimed)/,
    read: readFundCharges,
  },
  categories: {
    changedBy: /^category_/,
    read: async (tx, fundId) =>
      (await categoriesOf(tx, fundId).orderBy('position').execute()).map(toFundCategory),
  },
};

async function readParts(tx: Reader, fundId: string, isWanted: (changedBy: RegExp) => boolean) {
  const parts: Record<string, unknown> = {};
  for (const [name, { changedBy, read }] of Object.entries(SOURCES)) {
    if (isWanted(changedBy)) parts[name] = await read(tx, fundId);
  }
  return parts;
}

export async function readAllParts(tx: Reader, fundId: string): Promise<FundParts> {
  return fundPartsSchema.parse(await readParts(tx, fundId, () => true));
}

export async function readChangedParts(
  tx: Reader,
  fundId: string,
  eventTypes: string[],
): Promise<Partial<FundParts>> {
  const parts = await readParts(tx, fundId, (changedBy) => eventTypes.some((type) => changedBy.test(type)));
  return fundChangesSchema.shape.parts.parse(parts);
}
