import type { EntryContent, Fund, FundType } from '@fundbook/shared';

/** What each type of fund brings forward in the form. Every field can be reached in all of them. */
const FIRST_FIELDS: Record<FundType, (keyof EntryContent)[]> = {
  personal: [],
  household: ['memberId'],
  shared: ['memberId'],
  business: ['lineItems', 'invoiceNo'],
  project: ['invoiceNo'],
};

export const putsFirst = ({ type }: Pick<Fund, 'type'>, field: keyof EntryContent) =>
  FIRST_FIELDS[type].includes(field);
