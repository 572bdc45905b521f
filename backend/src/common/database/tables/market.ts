import type { Listing } from '@fundbook/shared';
import type { Flag } from './flag';

/** A deleted listing keeps its row, emptied, so that its threads stay. */
export interface ListingRow {
  id: string;
  providerId: string;
  title: string;
  category: Listing['category'];
  description: string;
  contactMethod: string | null;
  area: string | null;
  imageKey: string | null;
  searchText: string;
  status: Listing['status'];
  review: Listing['review'];
  /** When its provider unpublished it while it was held. */
  withdrawnAt: string | null;
  deletedAt: string | null;
  createdAt: string;
}

/** Past ones are kept, so that the market's order can be told for any moment. */
export interface PromotionRow {
  listingId: string;
  startsAt: string;
  endsAt: string;
}

export interface ListingReportRow {
  listingId: string;
  reporterId: string;
  /** Set when the operator restores the listing. */
  dismissed: Flag;
}

export interface ConversationRow {
  id: string;
  listingId: string;
  seekerId: string;
  providerId: string;
  messageCount: number;
  /** The position of the last message that each has read or written. */
  seekerReadTo: number;
  providerReadTo: number;
  lastMessageAt: string;
}

export interface MessageRow {
  conversationId: string;
  /** Counts from 1 in each conversation. */
  position: number;
  id: string;
  senderId: string;
  body: string;
  sentAt: string;
}
