import { z } from 'zod';

import { type Entity, selectNewestVersions } from '@/src/models/entity';
import type { KeyValueStorage } from '@/src/services/storage';

export const PAGE_SIZE = 100;

export function getPageKey(collectionName: string, pageIndex: number): string {
  return `${collectionName}:${String(pageIndex).padStart(4, '0')}`;
}

/**
 * A list stored as JSON pages of at most `PAGE_SIZE` items, because Android cannot read a value over 2 MB.
 * A page that fails to load is never written. Calls must not overlap: the collection slice queues them.
 */
export class PagedCollection<Item extends Entity> {
  /** Readable pages by page index, in ascending order. */
  private pages = new Map<number, readonly Item[]>();
  private unreadablePageIndexes: number[] = [];
  /** An id is on several pages if it was saved again, or restored, while its first page was unreadable. */
  private pageIndexesById = new Map<string, number[]>();

  private compiledItemsSchema?: z.ZodType<Item[]>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly name: string,
    private readonly itemSchema: z.ZodType<Item>,
  ) {}

  get unreadablePageCount(): number {
    return this.unreadablePageIndexes.length;
  }

  getItems(): Item[] {
    // `concat` copies whole arrays, and is over 10 times faster than `flat` without a JIT.
    const items = new Array<Item>().concat(...this.pages.values());
    const hasDuplicateIds = items.length > this.pageIndexesById.size;
    return hasDuplicateIds ? selectNewestVersions(items) : items;
  }

  /** Reads every page. Rejects, with no change of state, only if the keys cannot be listed. */
  async loadPages(): Promise<void> {
    const pageIndexes = await this.listPageIndexes();
    const results = await Promise.allSettled(pageIndexes.map((pageIndex) => this.readPage(pageIndex)));

    this.pages = new Map();
    this.pageIndexesById = new Map();
    this.unreadablePageIndexes = [];
    results.forEach((result, index) => {
      if (result.status === 'fulfilled') {
        this.cachePage(pageIndexes[index], result.value);
      } else {
        this.unreadablePageIndexes.push(pageIndexes[index]);
      }
    });
  }

  /** Replaces items by id and appends the rest. Writes each changed page once. */
  async upsertItems(items: readonly Item[]): Promise<void> {
    // One invalid item would make its whole page unreadable at the next launch.
    const validItems = selectNewestVersions(this.parseItems(items));
    for (const [pageIndex, page] of this.buildChangedPages(validItems)) {
      await this.writePage(pageIndex, page);
    }
  }

  async deleteItem(id: string): Promise<void> {
    const item = this.getItems().find((candidate) => candidate.id === id);
    const pageIndexes = this.pageIndexesById.get(id) ?? [];
    if (item && pageIndexes.length > 1) {
      // Makes the copies equal first, so that a failure part-way cannot expose an older version.
      await this.upsertItems([item]);
    }
    for (const pageIndex of pageIndexes) {
      const remainingItems = this.getPage(pageIndex).filter((candidate) => candidate.id !== id);
      await this.writePage(pageIndex, remainingItems);
      this.unindexItem(id, pageIndex);
    }
  }

  /** Validation dominates a load, so the schema is compiled. Compiling waits for first use, to keep launch short. */
  private parseItems(items: unknown): Item[] {
    this.compiledItemsSchema ??= z.compile(z.array(this.itemSchema));
    return this.compiledItemsSchema.parse(items);
  }

  private buildChangedPages(items: readonly Item[]): Map<number, Item[]> {
    const changedPages = new Map<number, Item[]>();
    const getWorkingCopy = (pageIndex: number): Item[] => {
      const page = changedPages.get(pageIndex) ?? [...this.getPage(pageIndex)];
      changedPages.set(pageIndex, page);
      return page;
    };
    let lastPageIndex = Math.max(0, ...this.pages.keys(), ...this.unreadablePageIndexes);

    for (const item of items) {
      const existingPageIndexes = this.pageIndexesById.get(item.id);
      if (existingPageIndexes) {
        for (const page of existingPageIndexes.map(getWorkingCopy)) {
          page[page.findIndex(({ id }) => id === item.id)] = item;
        }
      } else {
        if (
          !this.hasCapacity(lastPageIndex, changedPages.get(lastPageIndex) ?? this.getPage(lastPageIndex))
        ) {
          lastPageIndex += 1;
        }
        getWorkingCopy(lastPageIndex).push(item);
      }
    }
    return changedPages;
  }

  private hasCapacity(pageIndex: number, page: readonly Item[]): boolean {
    return page.length < PAGE_SIZE && !this.unreadablePageIndexes.includes(pageIndex);
  }

  private getPage(pageIndex: number): readonly Item[] {
    return this.pages.get(pageIndex) ?? [];
  }

  private async listPageIndexes(): Promise<number[]> {
    const keyPattern = new RegExp(`^${this.name}:\\d+$`);
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => keyPattern.test(key))
      .map((key) => Number(key.split(':')[1]))
      .sort((first, second) => first - second);
  }

  /** Returns the cached page if there is one, so that a retry reads only the pages that failed. */
  private async readPage(pageIndex: number): Promise<readonly Item[]> {
    const cachedPage = this.pages.get(pageIndex);
    if (cachedPage) {
      return cachedPage;
    }
    const json = await this.storage.getItem(getPageKey(this.name, pageIndex));
    return this.parseItems(JSON.parse(json ?? 'null'));
  }

  private async writePage(pageIndex: number, page: readonly Item[]): Promise<void> {
    await this.storage.setItem(getPageKey(this.name, pageIndex), JSON.stringify(page));
    this.cachePage(pageIndex, page);
  }

  private cachePage(pageIndex: number, page: readonly Item[]): void {
    this.pages.set(pageIndex, page);
    for (const { id } of page) {
      const pageIndexes = this.pageIndexesById.get(id);
      if (!pageIndexes) {
        this.pageIndexesById.set(id, [pageIndex]);
      } else if (!pageIndexes.includes(pageIndex)) {
        pageIndexes.push(pageIndex);
      }
    }
  }

  private unindexItem(id: string, pageIndex: number): void {
    const remainingIndexes = (this.pageIndexesById.get(id) ?? []).filter((index) => index !== pageIndex);
    if (remainingIndexes.length === 0) {
      this.pageIndexesById.delete(id);
    } else {
      this.pageIndexesById.set(id, remainingIndexes);
    }
  }
}
