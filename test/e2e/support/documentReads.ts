import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    firestoreResponses: { text: string }[];
    firestoreTargetCount: number;
  }
}

/** The JSON form of `google.firestore.v1.ListenResponse` and `BatchGetDocumentsResponse`. */
interface FirestoreMessage {
  targetChange?: { targetChangeType?: string; targetIds?: number[]; cause?: object };
  documentChange?: { document: { name: string; updateTime: string }; targetIds?: number[] };
  found?: { name: string };
  missing?: string;
}

interface DocumentReadCounter {
  /**
   * Waits until each request has its result, and lists the reads since the page loaded or since the
   * previous call: the path of each document, and `EMPTY_RESULT` for each result without one.
   */
  takeReads(): Promise<string[]>;
}

/** Firestore bills one read for a query without results, and for a missing document. */
export const EMPTY_RESULT = '(empty result)';

/** A result can cause another request, so the request count must be stable for this long. */
const IDLE_INTERVAL_MS = 500;

/** Runs in the page. In a browser, the SDK opens its Listen channel with `fetch`. */
function recordFirestoreTraffic(): void {
  const URL_PATTERN = /Firestore\/Listen\/channel|:batchGet/;
  window.firestoreResponses = [];
  window.firestoreTargetCount = 0;

  const sendFetch = window.fetch.bind(window);
  window.fetch = async (input, init) => {
    if (!URL_PATTERN.test(input instanceof Request ? input.url : String(input))) {
      return sendFetch(input, init);
    }
    const request = new Request(input, init);
    window.firestoreTargetCount += (await request.clone().text()).split('addTarget').length - 1;
    const response = await sendFetch(request);
    const entry = { text: '' };
    window.firestoreResponses.push(entry);
    const sink = new WritableStream<string>({ write: (chunk) => void (entry.text += chunk) });
    // The SDK aborts the stream when it closes the channel, and the text so far remains valid.
    response
      .clone()
      .body?.pipeThrough(new TextDecoderStream())
      .pipeTo(sink)
      .catch(() => {});
    return response;
  };
}

/** A WebChannel response is a series of `<length>\n<JSON>` frames; a REST response is an array. */
function parseMessages(text: string): FirestoreMessage[] {
  if (text.startsWith('[')) return JSON.parse(text);
  const messages: FirestoreMessage[] = [];
  for (let offset = 0; text.includes('\n', offset);) {
    const frameStart = text.indexOf('\n', offset) + 1;
    offset = frameStart + Number(text.slice(offset, frameStart));
    if (offset > text.length) break;
    const frame: unknown[] = JSON.parse(text.slice(frameStart, offset));
    messages.push(...frame.flatMap((entry) => (Array.isArray(entry) ? entry[1][0] : [])));
  }
  return messages;
}

function summarizeMessages(messages: FirestoreMessage[]): { reads: string[]; resultCount: number } {
  const names: string[] = [];
  const versionsByTarget = new Map<number, Set<string>>();
  const pendingTargetIds = new Set<number>();
  let resultCount = 0;

  for (const { targetChange, documentChange, found, missing } of messages) {
    if (found || missing) names.push(found?.name ?? EMPTY_RESULT);
    for (const targetId of targetChange?.targetIds ?? []) {
      if (targetChange?.cause) {
        resultCount += 1;
      } else if (targetChange?.targetChangeType === 'ADD') {
        versionsByTarget.set(targetId, new Set());
        pendingTargetIds.add(targetId);
      } else if (
        targetChange?.targetChangeType === 'CURRENT' &&
        pendingTargetIds.delete(targetId)
      ) {
        resultCount += 1;
        if (versionsByTarget.get(targetId)?.size === 0) names.push(EMPTY_RESULT);
      }
    }
    if (!documentChange) continue;
    // After a change, the emulator sends the unchanged documents of the target again.
    const { name, updateTime } = documentChange.document;
    for (const targetId of documentChange.targetIds ?? []) {
      const versions = versionsByTarget.get(targetId);
      if (!versions?.has(name + updateTime)) names.push(name);
      versions?.add(name + updateTime);
    }
  }
  return { reads: names.map((name) => name.replace(/^.*\/documents\//, '')), resultCount };
}

/**
 * Counts the documents that Firestore sends to `page`, starting with its next load. The lookups that
 * security rules make on the server, at most one per query here, are not visible in the traffic.
 */
export async function startDocumentReadCounter(page: Page): Promise<DocumentReadCounter> {
  await page.addInitScript(recordFirestoreTraffic);
  let takenCount = 0;
  page.on('load', () => (takenCount = 0));

  async function takeReads(): Promise<string[]> {
    let reads: string[] = [];
    let previousTargetCount = -1;
    async function isIdle(): Promise<boolean> {
      const { responses, targetCount } = await page.evaluate(() => ({
        responses: window.firestoreResponses,
        targetCount: window.firestoreTargetCount,
      }));
      const summary = summarizeMessages(responses.flatMap(({ text }) => parseMessages(text)));
      const wasIdle = targetCount === previousTargetCount;
      previousTargetCount = summary.resultCount >= targetCount ? targetCount : -1;
      reads = summary.reads;
      return wasIdle;
    }
    await expect.poll(isIdle, { intervals: [IDLE_INTERVAL_MS] }).toBe(true);
    const newReads = reads.slice(takenCount);
    takenCount = reads.length;
    return newReads;
  }

  return { takeReads };
}
