import {
  CLOSED_CONVERSATION,
  inLanguage,
  msg,
  t,
  type Conversation,
  type Message,
  type MessageInput,
  type Page,
  type PageQuery,
} from '@fundbook/shared';
import { sql, type InferResult, type SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { bytesOf, countForUser } from '../../ledger/storage';
import { nameOfUser, lockUser } from '../../ledger/users';
import { instantFrom } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import { pastCursor } from '../../common/database/expressions';
import { Refusal, notFound } from '../../common/errors';
import { cursorNumber, cursorText, mapPage, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { viewListing } from '../listings/rows';

/** Every read starts here: to anyone but its two people, a conversation does not exist. */
function conversationsOf(tx: Reader, userId: string) {
  return tx
    .selectFrom('conversations')
    .innerJoin('listings', 'listings.id', 'conversations.listingId')
    .leftJoin('messages as last', (join) =>
      join.onRef('last.conversationId', '=', 'conversations.id').onRef('last.position', '=', 'messageCount'),
    )
    .selectAll('conversations')
    .select((conversation) => [
      'listings.title as listingTitle',
      'listings.deletedAt as listingDeletedAt',
      'last.body as lastMessageBody',
      nameOfUser('conversations.seekerId').as('seekerName'),
      nameOfUser('conversations.providerId').as('providerName'),
      conversation
        .exists(
          conversation
            .selectFrom('users')
            .select('users.id')
            .where(sql<SqlBool>`users.id in (conversations."seekerId", conversations."providerId")`)
            .where('identifier', 'is', null),
        )
        .as('closed'),
    ])
    .where((row) => row('seekerId', '=', userId).or('conversations.providerId', '=', userId));
}

type ConversationWithNames = InferResult<ReturnType<typeof conversationsOf>>[number];

const readMarkOf = (userId: string, { seekerId }: { seekerId: string }) =>
  userId === seekerId ? 'seekerReadTo' : 'providerReadTo';

const seenBy = ({ userId, language }: Caller, row: ConversationWithNames) => ({
  ...row,
  listingTitle: row.listingDeletedAt ? inLanguage(language, () => t('Deleted listing')) : row.listingTitle,
  closed: Boolean(row.closed),
  unreadCount: row.messageCount - row[readMarkOf(userId, row)],
});

async function viewConversation(tx: Reader, caller: Caller, id: string) {
  const row = await conversationsOf(tx, caller.userId).where('conversations.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('conversation');
  return seenBy(caller, row);
}

export function getConversation(caller: Caller, id: string): Promise<Conversation> {
  return viewConversation(caller.db.direct, caller, id);
}

/** The latest first. A provider hears of a conversation with its first message. */
export async function listConversations(
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const { db, userId } = caller;
  const after = readCursor(cursor, z.tuple([cursorText, cursorText]));
  let threads = conversationsOf(db.direct, userId)
    .where((row) => row('messageCount', '>', 0).or('seekerId', '=', userId))
    .orderBy('lastMessageAt', 'desc')
    .orderBy('conversations.id', 'desc')
    .limit(limit + 1);
  if (after) threads = threads.where(pastCursor(['lastMessageAt', 'conversations.id'], 'desc', after));
  return mapPage(
    toPage(await threads.execute(), limit, (last) => [last.lastMessageAt, last.id]),
    (row) => seenBy(caller, row),
  );
}

export function openConversation(caller: Caller, listingId: string) {
  const { userId, clock } = caller;
  const newId = randomUUID();
  const read = async (tx: Reader, id: string) => ({
    conversation: await viewConversation(tx, caller, id),
    isNew: id === newId,
  });
  return createOnce(caller, read, async (tx) => {
    await lockUser(tx, userId);
    const { providerId } = await viewListing(tx, caller, listingId);
    if (providerId === userId) throw new Refusal('forbidden', msg('You cannot message your own listing.'));
    const existing = await tx
      .selectFrom('conversations')
      .select('id')
      .where('listingId', '=', listingId)
      .where('seekerId', '=', userId)
      .executeTakeFirst();
    if (existing) return existing.id;
    const empty = { messageCount: 0, seekerReadTo: 0, providerReadTo: 0, lastMessageAt: instantFrom(clock) };
    await tx
      .insertInto('conversations')
      .values({ id: newId, listingId, seekerId: userId, providerId, ...empty })
      .execute();
    return newId;
  });
}

const messagesIn = (tx: Reader, conversationId: string) =>
  tx.selectFrom('messages').selectAll().where('conversationId', '=', conversationId);

export function listMessages(caller: Caller, id: string, query: PageQuery): Promise<Page<Message>> {
  const before = readCursor(query.cursor, cursorNumber);
  return caller.db.read(async (tx) => {
    await viewConversation(tx, caller, id);
    let messages = messagesIn(tx, id)
      .orderBy('position', 'desc')
      .limit(query.limit + 1);
    if (before !== undefined) messages = messages.where('position', '<', before);
    return toPage(await messages.execute(), query.limit, (last) => last.position);
  });
}

export function sendMessage(caller: Caller, conversationId: string, input: MessageInput) {
  const { userId, clock } = caller;
  const { id = randomUUID(), body } = input;
  let isNew = false;
  const read = async (tx: Reader, sentId: string) => ({
    message: await messagesIn(tx, conversationId).where('id', '=', sentId).executeTakeFirstOrThrow(),
    isNew,
  });
  return createOnce(caller, read, async (tx) => {
    await lockUser(tx, userId);
    // Both people may write at once, and the row's lock gives each message its own position.
    await tx
      .updateTable('conversations')
      .set((row) => ({ messageCount: row.ref('messageCount') }))
      .where('id', '=', conversationId)
      .execute();
    const { seekerId, providerId, messageCount, closed } = await viewConversation(tx, caller, conversationId);

    const sent = await messagesIn(tx, conversationId).where('id', '=', id).executeTakeFirst();
    if (sent?.senderId === userId && sent.body === body) return id;
    if (sent) throw new Refusal('taken', msg('Another message already has this id.'));
    if (closed) throw new Refusal('forbidden', CLOSED_CONVERSATION);

    await countForUser(tx, userId, bytesOf(body));
    const position = messageCount + 1;
    const message = { id, conversationId, position, senderId: userId, body, sentAt: instantFrom(clock) };
    await tx.insertInto('messages').values(message).execute();
    await tx
      .updateTable('conversations')
      .set({
        messageCount: position,
        [readMarkOf(userId, { seekerId })]: position,
        lastMessageAt: message.sentAt,
      })
      .where('id', '=', conversationId)
      .execute();
    for (const person of [seekerId, providerId]) {
      tx.announce({ type: 'user', userId: person, message: { type: 'message', conversationId } });
    }
    isNew = true;
    return id;
  });
}

/** Marks a message as read, with all before it. A mark never moves back. */
export function markRead(caller: Caller, conversationId: string, messageId: string): Promise<void> {
  const { db, userId } = caller;
  return db.write(async (tx) => {
    const readMark = readMarkOf(userId, await viewConversation(tx, caller, conversationId));
    const { position } = await messagesIn(tx, conversationId)
      .where('id', '=', messageId)
      .executeTakeFirstOrThrow(() => notFound('message'));
    await tx
      .updateTable('conversations')
      .set(readMark, position)
      .where('id', '=', conversationId)
      .where(readMark, '<', position)
      .execute();
    tx.announce({ type: 'user', userId, message: { type: 'message', conversationId } });
  });
}

export async function countUnread({ db, userId }: Caller): Promise<{ count: number }> {
  const unread = sql`"messageCount" - case when "seekerId" = ${userId} then "seekerReadTo" else "providerReadTo" end`;
  const { total } = await db.direct
    .selectFrom('conversations')
    .select(({ fn }) => fn.sum(unread).as('total'))
    .where((row) => row('seekerId', '=', userId).or('providerId', '=', userId))
    .executeTakeFirstOrThrow();
  return { count: Number(total) };
}
