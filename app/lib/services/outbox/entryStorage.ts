import type {KeyValueStorage} from '../../platform/device';
import type {OutboxEntry} from '../../store/outbox';

// One key for each entry, so that neither a full cache nor a second tab can lose one.
const prefixOf = (userId: string): string => `outbox:${userId}:`;
const keyOf = ({userId, id}: OutboxEntry): string => prefixOf(userId) + id;

export function storeEntry(
  storage: KeyValueStorage,
  entry: OutboxEntry,
): Promise<void> {
  // Whoever reads it back finds a write that was not sent at once.
  return storage.setItem(
    keyOf(entry),
    JSON.stringify({...entry, isDelayed: true}),
  );
}

export function forgetEntry(
  storage: KeyValueStorage,
  entry: OutboxEntry,
): Promise<void> {
  return storage.removeItem(keyOf(entry));
}

export async function readEntries(
  storage: KeyValueStorage,
  userId: string,
): Promise<OutboxEntry[]> {
  const keys = await storage.getAllKeys();
  const texts = await Promise.all(
    keys
      .filter(key => key.startsWith(prefixOf(userId)))
      .map(key => storage.getItem(key)),
  );
  return texts.flatMap(text => (text ? [JSON.parse(text) as OutboxEntry] : []));
}
