import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { newId } from './ids';
import { imageVault, plainCopyOf } from './image-vault';
import { isOpenInOtherTab, markOpen } from './other-tabs';
import { dropPhotoCopy } from './photo-copies';

const draftSchema = z.object({
  format: z.literal(1),
  savedAt: z.number(),
  fields: z.record(z.string(), z.unknown()),
  photoIds: z.array(z.string()),
});

type StoredDraft = z.infer<typeof draftSchema>;

export interface Draft {
  fields: StoredDraft['fields'];
  /** URIs of picked photos. */
  photos: string[];
}

const RECENT_MS = 48 * 60 * 60 * 1000;

const prefixOf = (userId: string) => `fundbook.draft.${userId}.`;

const read = (key: string): Promise<StoredDraft | undefined> =>
  AsyncStorage.getItem(key)
    .then((json) => draftSchema.safeParse(JSON.parse(json ?? 'null')).data)
    .catch(() => undefined);

async function keysOf(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
}

/** Stores a draft or none, and discards the photos that only the one before had. */
async function replace(key: string, draft: StoredDraft | null): Promise<void> {
  const unused = (await read(key))?.photoIds.filter((id) => !draft?.photoIds.includes(id)) ?? [];
  await (draft ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key));
  await Promise.allSettled(unused.map((id) => imageVault.discard(id)));
}

/** What one account has typed in the form at one address, kept on the device until it is saved or discarded. */
export class DraftSlot {
  private readonly key: string;
  /** Each photo's name in the vault, by its URI. */
  private readonly photoIds = new Map<string, string>();
  private readonly copies: string[] = [];
  private latest: Draft | null = null;
  private isFinished = false;
  private writing = Promise.resolve();
  private unmark = () => {};

  constructor(userId: string, address: string) {
    this.key = prefixOf(userId) + address;
  }

  /** Loads the draft for this tab alone. One that another tab has open is left to it, or both could save it. */
  async open(): Promise<Draft | undefined> {
    this.unmark = markOpen(this.key);
    if (!(await isOpenInOtherTab(this.key))) return this.load();
    this.unmark();
    this.isFinished = true;
    return undefined;
  }

  close(): void {
    this.unmark();
    this.dropCopies();
  }

  async load(): Promise<Draft | undefined> {
    const stored = await read(this.key);
    for (const id of stored?.photoIds ?? []) {
      const uri = await plainCopyOf(id).catch(() => undefined);
      if (!uri) continue;
      this.photoIds.set(uri, id);
      this.copies.push(uri);
    }
    return stored && { fields: stored.fields, photos: [...this.copies] };
  }

  /** A full device keeps no draft. The form goes on, and its Save says what is wrong. */
  keep(draft: Draft | null): void {
    if (this.isFinished) return;
    this.latest = draft;
    this.writing = this.writing
      .then(() => (draft === this.latest ? this.write(draft) : undefined))
      .catch(() => {});
  }

  /** The form was saved or discarded. */
  finish(): void {
    this.keep(null);
    this.isFinished = true;
  }

  /** Deletes the unencrypted copies that `load` made. */
  dropCopies(): void {
    this.copies.splice(0).forEach(dropPhotoCopy);
  }

  private async write(draft: Draft | null): Promise<void> {
    for (const uri of this.photoIds.keys()) if (!draft?.photos.includes(uri)) this.photoIds.delete(uri);
    const photoIds: string[] = [];
    for (const uri of draft?.photos ?? [])
      photoIds.push(this.photoIds.get(uri) ?? (await this.keepPhoto(uri)));
    await replace(this.key, draft && { format: 1, savedAt: Date.now(), fields: draft.fields, photoIds });
  }

  private async keepPhoto(uri: string): Promise<string> {
    const id = newId();
    await imageVault.keep(id, uri);
    this.photoIds.set(uri, id);
    return id;
  }
}

/** The address of the form that an account last left unfinished, unless that was days ago. */
export async function latestDraftAddress(userId: string): Promise<string | undefined> {
  const drafts = await Promise.all(
    (await keysOf(userId)).map(async (key) => ({ key, savedAt: (await read(key))?.savedAt ?? 0 })),
  );
  // A slot that is not named by an address, such as a statement's ticks, is meant to be left.
  const recent = drafts.filter(({ key, savedAt }) => key.includes('/') && savedAt > Date.now() - RECENT_MS);
  const key = recent.sort((a, b) => b.savedAt - a.savedAt)[0]?.key;
  return key && !(await isOpenInOtherTab(key)) ? key.slice(prefixOf(userId).length) : undefined;
}

export async function eraseDrafts(userId: string): Promise<void> {
  await Promise.all((await keysOf(userId)).map((key) => replace(key, null)));
}
