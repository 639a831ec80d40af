import { jest } from '@jest/globals';

interface Reference {
  path: string;
}

interface Listener extends Reference {
  onNext(snapshot: object): void;
  onError(error: unknown): void;
}

const documents = new Map<string, object>();
const listeners = new Set<Listener>();
let isResponding = true;

/** Serves as a document snapshot and as a query snapshot. Query constraints are ignored. */
function createSnapshot(path: string, fromCache = false): object {
  const data = documents.get(path);
  return {
    id: path.split('/').at(-1),
    metadata: { fromCache, hasPendingWrites: false },
    exists: () => data !== undefined && !fromCache,
    data: () => data,
    get: (fieldName: string) => Reflect.get(data ?? {}, fieldName),
    docs: [...documents.keys()]
      .filter((key) => key.startsWith(`${path}/`) && !fromCache)
      .map((key) => createSnapshot(key)),
  };
}

function notifyListener(listener: Listener) {
  if (isResponding && listeners.has(listener)) listener.onNext(createSnapshot(listener.path));
}

function readSnapshot({ path }: Reference) {
  return isResponding ? Promise.resolve(createSnapshot(path)) : new Promise(() => {});
}

function listListeners(documentPath: string) {
  return [...listeners].filter(({ path }) => `${documentPath}/`.startsWith(`${path}/`));
}

export const fakeServer = {
  reset() {
    documents.clear();
    listeners.clear();
    isResponding = true;
  },
  setDocument(path: string, data: object) {
    documents.set(path, data);
    listListeners(path).forEach(notifyListener);
  },
  /** While false, requests get neither a response nor an error. */
  setResponding(value: boolean) {
    isResponding = value;
  },
  /** Sends the empty cache-only snapshots that the SDK raises when it cannot connect. */
  dropConnection() {
    isResponding = false;
    [...listeners].forEach((listener) => listener.onNext(createSnapshot(listener.path, true)));
  },
  countListeners: (path: string) => listListeners(path).length,
};

export const collection = (_firestore: unknown, path: string) => ({
  withConverter: () => ({ path }),
});
export const doc = (parent: Reference, id: string) => ({ path: `${parent.path}/${id}` });
export const query = (reference: Reference) => reference;
export const where = jest.fn();
export const orderBy = jest.fn();
export const limit = jest.fn();
export const startAfter = jest.fn();
export const documentId = jest.fn();
export const getDocFromServer = jest.fn(readSnapshot);
export const getDocsFromServer = jest.fn(readSnapshot);
export const disableNetwork = jest.fn(async () => {});
export const enableNetwork = jest.fn(async () => {
  await Promise.resolve();
  [...listeners].forEach(notifyListener);
});

export const onSnapshot = jest.fn(
  (
    { path }: Reference,
    _options: object,
    onNext: Listener['onNext'],
    onError: Listener['onError'],
  ) => {
    const listener = { path, onNext, onError };
    listeners.add(listener);
    void Promise.resolve(listener).then(notifyListener);
    return () => listeners.delete(listener);
  },
);
