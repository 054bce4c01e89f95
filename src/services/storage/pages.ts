// Lengths are in UTF-16 units. A page of the target length parses in about one frame.
const TARGET_PAGE_LENGTH = 50_000;
// Android cannot read a value above 2 MB. A unit takes at most 3 bytes.
const MAX_PAGE_LENGTH = 250_000;

export interface PagePlan {
  /** The records of each page after the write. */
  pages: unknown[][];
  /** The JSON of each page that must be written, by page index. */
  changedPages: Map<number, string>;
}

interface PackedPage {
  records: unknown[];
  recordTexts: string[];
}

const EMPTY_PAGE: PackedPage = {records: [], recordTexts: []};

export function getPageKey(collectionName: string, pageIndex: number): string {
  return pageIndex === 0 ? collectionName : `${collectionName}.${pageIndex}`;
}

function isPageAt(page: unknown[], records: readonly unknown[], offset: number): boolean {
  return page.every((record, index) => record === records[offset + index]);
}

function packRecords(records: unknown[], pageLength: number): PackedPage[] {
  const pages: PackedPage[] = [];
  let usedLength = Infinity;
  for (const record of records) {
    const recordText = JSON.stringify(record);
    if (usedLength + recordText.length > pageLength) {
      pages.push({records: [], recordTexts: []});
      usedLength = 0;
    }
    pages[pages.length - 1].records.push(record);
    pages[pages.length - 1].recordTexts.push(recordText);
    usedLength += recordText.length + 1;
  }
  return pages;
}

/** Packs `records` into at most `pageCount` pages, or returns `null` if they do not fit. */
function packIntoPageCount(records: unknown[], pageCount: number): PackedPage[] | null {
  for (const pageLength of [TARGET_PAGE_LENGTH, MAX_PAGE_LENGTH]) {
    const pages = packRecords(records, pageLength);
    if (pages.length <= pageCount) {
      return pages;
    }
  }
  return null;
}

/** Replaces the pages from `startIndex` to before `endIndex`. A page left over becomes empty. */
function replacePages(
  storedPages: unknown[][],
  startIndex: number,
  endIndex: number,
  packedPages: PackedPage[],
): PagePlan {
  const pages = [...storedPages];
  const changedPages = new Map<number, string>();
  const pageCount = Math.max(packedPages.length, endIndex - startIndex);
  for (let offset = 0; offset < pageCount; offset++) {
    const {records, recordTexts} = packedPages[offset] ?? EMPTY_PAGE;
    pages[startIndex + offset] = records;
    changedPages.set(startIndex + offset, `[${recordTexts.join(',')}]`);
  }
  while (pages.at(-1)?.length === 0) {
    pages.pop();
  }
  return {pages, changedPages};
}

/**
 * Plans the write that turns `storedPages` into `records`. Records are immutable and compared by
 * reference, so the pages before and after a change are neither serialized nor written.
 */
export function planPages(storedPages: unknown[][], records: readonly unknown[]): PagePlan {
  let startIndex = 0;
  let startOffset = 0;
  // The last page is never skipped, because appended records go there.
  while (
    startIndex < storedPages.length - 1 &&
    isPageAt(storedPages[startIndex], records, startOffset)
  ) {
    startOffset += storedPages[startIndex].length;
    startIndex++;
  }

  let endIndex = storedPages.length;
  let endOffset = records.length;
  while (endIndex > startIndex + 1) {
    const page = storedPages[endIndex - 1];
    const pageOffset = endOffset - page.length;
    if (pageOffset < startOffset || !isPageAt(page, records, pageOffset)) {
      break;
    }
    endOffset = pageOffset;
    endIndex--;
  }

  const innerPages =
    endIndex < storedPages.length &&
    packIntoPageCount(records.slice(startOffset, endOffset), endIndex - startIndex);
  if (innerPages) {
    return replacePages(storedPages, startIndex, endIndex, innerPages);
  }
  const tailPages = packRecords(records.slice(startOffset), TARGET_PAGE_LENGTH);
  return replacePages(storedPages, startIndex, storedPages.length, tailPages);
}
