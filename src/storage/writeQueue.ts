import type { KeyValueStorage } from '@/services/types';

type WriteQueue = {
  /** Queues `text` for `key`, replacing any unwritten text. Null removes the key. */
  enqueueWrite: (key: string, text: string | null) => void;
  /** Attempts every unwritten change, failed ones included. Resolves to true when all succeed. */
  flushWrites: () => Promise<boolean>;
};

/** Runs one write at a time. A failed write stays queued, and each later flush attempts it again. */
export function createWriteQueue(storage: KeyValueStorage, onFlush: (isSaved: boolean) => void): WriteQueue {
  const unwrittenTextByKey = new Map<string, string | null>();
  let lastFlush = Promise.resolve(true);
  let isFlushScheduled = false;

  async function writeAllKeys(): Promise<boolean> {
    isFlushScheduled = false;
    let isSaved = true;
    for (const [key, text] of unwrittenTextByKey) {
      try {
        await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
        // A newer change that arrived during the write stays queued for the next flush.
        if (unwrittenTextByKey.get(key) === text) unwrittenTextByKey.delete(key);
      } catch {
        isSaved = false;
      }
    }
    onFlush(isSaved);
    return isSaved;
  }

  function flushWrites(): Promise<boolean> {
    if (!isFlushScheduled) {
      isFlushScheduled = true;
      lastFlush = lastFlush.then(writeAllKeys);
    }
    return lastFlush;
  }

  function enqueueWrite(key: string, text: string | null): void {
    unwrittenTextByKey.set(key, text);
    void flushWrites();
  }

  return { enqueueWrite, flushWrites };
}
