import type { WithId } from '@poluchka/domain';
import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { getDataWithId, getOptionalData } from './collections';

export type Unsubscribe = () => void;

export interface ServerObserver<Value> {
  /** Receives only values that the server has confirmed. */
  onValue(value: Value): void;
  /** The connection is lost. The subscription continues, and `onValue` follows on reconnection. */
  onDisconnect(): void;
  onError(error: unknown): void;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createSnapshotHandler<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  observer: ServerObserver<Value>,
  parseSnapshot: (snapshot: Snapshot) => Value,
): (snapshot: Snapshot) => void {
  return (snapshot) => {
    if (snapshot.metadata.fromCache) return observer.onDisconnect();
    if (snapshot.metadata.hasPendingWrites) return;
    try {
      observer.onValue(parseSnapshot(snapshot));
    } catch (error) {
      observer.onError(error);
    }
  };
}

/** The value is null while the document does not exist. */
export function subscribeToDocument<Data>(
  reference: DocumentReference<Data>,
  observer: ServerObserver<WithId<Data> | null>,
): Unsubscribe {
  const handleSnapshot = createSnapshotHandler(observer, (snapshot: DocumentSnapshot<Data>) =>
    getOptionalData(snapshot),
  );
  return onSnapshot(reference, LISTEN_OPTIONS, handleSnapshot, observer.onError);
}

export function subscribeToDocuments<Data>(
  query: Query<Data>,
  observer: ServerObserver<WithId<Data>[]>,
): Unsubscribe {
  const handleSnapshot = createSnapshotHandler(observer, (snapshot: QuerySnapshot<Data>) =>
    snapshot.docs.map(getDataWithId),
  );
  return onSnapshot(query, LISTEN_OPTIONS, handleSnapshot, observer.onError);
}
