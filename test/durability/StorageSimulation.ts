import { isDeepStrictEqual } from 'node:util';

import { createMemoryServices } from '@/dev/createMemoryServices';
import { launchStores } from '@/dev/launchStores';
import { MemoryStorage } from '@/dev/MemoryStorage';
import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';
import { buildAttempt, buildAttempts } from '@/dev/sampleData/attempts';
import { createSeededRandom } from '@/dev/sampleData/createSeededRandom';
import { allQuestions } from '@/src/data/questions';
import { COLLECTION_NAMES } from '@/src/models/backup/backup';
import { restoreBackup } from '@/src/stores/backup/restoreBackup';
import { isFullyLoaded } from '@/src/stores/storage/collectionSlice';

const SAMPLE_RECORDS = buildApplicationRecords(210);
const SAMPLE_ATTEMPTS = buildAttempts(210);
const EMPTY_COLLECTIONS = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));

function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Drives the real stores on storage that fails at random, beside a model of the acknowledged writes. */
export class StorageSimulation {
  constructor({ seed, failureRate, initialCount }) {
    const applicationRecords = SAMPLE_RECORDS.slice(0, initialCount);
    const attempts = SAMPLE_ATTEMPTS.slice(0, initialCount);
    const getRandom = createSeededRandom(seed);
    this.services = createMemoryServices({ applicationRecords, attempts });
    this.services.storage.shouldFail = () => getRandom() < failureRate;
    /** The model: every record and attempt by id. */
    this.expectedItems = indexById([...applicationRecords, ...attempts]);
    this.mayHaveDuplicateRecords = false;
  }

  /** Returns what a relaunch without failures would load. */
  async readStoredItems() {
    const stores = await launchStores({
      ...this.services,
      storage: new MemoryStorage(this.services.storage.entries),
    });
    await stores.applicationRecords.getState().loadState();
    return indexById([...stores.applicationRecords.getState().items, ...stores.attempts.getState().items]);
  }

  async relaunchApp() {
    this.stores = await launchStores(this.services);
    await this.stores.entitlement.getState().buyProduct('full_yearly', new AbortController().signal);
  }

  async addRecord() {
    const now = this.advanceClock();
    await this.saveRecord(buildApplicationRecord({ id: `added-${now}`, createdAt: now, updatedAt: now }));
  }

  async editRecord(index) {
    const record = await this.findVisibleRecord(index);
    const now = this.advanceClock();
    if (record) {
      await this.saveRecord({ ...record, notes: `Edited at ${now}`, updatedAt: now });
    }
  }

  async deleteRecord(index) {
    const record = await this.findVisibleRecord(index);
    const records = this.stores.applicationRecords.getState();
    // Documented limit: a delete cannot reach a second copy of the record on a page that is unreadable.
    const mayHaveUnreadableCopy = this.mayHaveDuplicateRecords && !isFullyLoaded(records);
    if (record && !mayHaveUnreadableCopy) {
      await this.applyWrite(new Map([[record.id, undefined]]), records.deleteItem(record.id));
    }
  }

  async answerQuestion(index) {
    const question = allQuestions[index];
    const now = this.advanceClock();
    const attempt = { ...buildAttempt(question, true, now), id: `${now}:${question.id}` };
    const write = this.stores.attempts.getState().savePracticeAnswer(now, question, question.correctIndex);
    await this.applyWrite(indexById([attempt]), write);
  }

  /** Restores ten sample attempts and records from `index`. Every other record was edited on another phone. */
  async restoreBackup(index) {
    const updatedAt = this.advanceClock();
    const attempts = SAMPLE_ATTEMPTS.slice(index, index + 10);
    const applicationRecords = SAMPLE_RECORDS.slice(index, index + 10).map((record, offset) =>
      offset % 2 === 0 ? record : { ...record, notes: 'Edited on another phone', updatedAt },
    );
    const changedItems = [...applicationRecords, ...attempts].filter(
      (item) => !this.expectedItems.has(item.id) || item.updatedAt === updatedAt,
    );
    const backup = {
      collections: { ...EMPTY_COLLECTIONS, applicationRecords, attempts },
      preferences: { cpdScheme: null, testDates: null, profile: { route: 'pa1', createdAt: updatedAt } },
    };
    await this.applyWrite(indexById(changedItems), restoreBackup(this.stores, backup));
    this.mayHaveDuplicateRecords ||= this.stores.applicationRecords.getState().unreadablePageCount > 0;
  }

  private advanceClock() {
    this.services.clock.advanceTime({ seconds: 1 });
    return this.services.clock.getNow().toISOString();
  }

  private async findVisibleRecord(index) {
    await this.stores.applicationRecords.getState().loadState();
    const { items } = this.stores.applicationRecords.getState();
    return items[index % items.length];
  }

  private saveRecord(record) {
    return this.applyWrite(indexById([record]), this.stores.applicationRecords.getState().saveEntry(record));
  }

  /**
   * Applies `changes` (an item, or `undefined` for a delete, by id) to the model if `write` resolves. If it
   * rejects, each change may have been stored whole or not at all, so the model takes those that were.
   */
  private async applyWrite(changes, write) {
    const [{ status, reason }] = await Promise.allSettled([write]);
    if (status === 'rejected' && !reason.message.startsWith('Injected')) {
      throw reason;
    }
    const storedItems = status === 'rejected' ? await this.readStoredItems() : changes;
    for (const [id, item] of changes) {
      if (item && isDeepStrictEqual(storedItems.get(id), item)) {
        this.expectedItems.set(id, item);
      } else if (!item && !storedItems.get(id)) {
        this.expectedItems.delete(id);
      }
    }
  }
}
