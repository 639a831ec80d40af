import {
  getWithdrawalId,
  type Employer,
  type Employment,
  type Withdrawal,
  type WithId,
} from '@poluchka/domain';
import { doc, type CollectionReference, type Firestore } from 'firebase/firestore';
import { getServerTime } from '../clock/serverClock';
import { getEmployers, getEmployments, getWithdrawals } from '../firebase/collections';
import {
  subscribeToDocument,
  type ServerObserver,
  type Unsubscribe,
} from '../firebase/subscriptions';

export interface AccountDocuments {
  employment: WithId<Employment>;
  employer: WithId<Employer>;
  /** The withdrawal at `next_withdrawal_sequence`, which `employment` does not account for yet. */
  nextWithdrawal: WithId<Withdrawal> | null;
  syncedAt: Date;
}

interface DocumentListener<Data> {
  /** Undefined until the server confirms the document, and again after a disconnection. */
  value?: WithId<Data> | null;
  setDocumentId(id: string): void;
  unsubscribe?: Unsubscribe;
}

/** Emits only complete sets of documents, so that no figure is computed from a partial update. */
export function subscribeToAccount(
  firestore: Firestore,
  employmentId: string,
  observer: ServerObserver<AccountDocuments>,
): Unsubscribe {
  function createListener<Data>(collection: CollectionReference<Data>): DocumentListener<Data> {
    let documentId: string | undefined;
    const listener: DocumentListener<Data> = {
      setDocumentId(id) {
        if (id === documentId) return;
        documentId = id;
        listener.value = undefined;
        listener.unsubscribe?.();
        listener.unsubscribe = subscribeToDocument(doc(collection, id), {
          onValue(value) {
            listener.value = value;
            emitDocuments();
          },
          onDisconnect() {
            listener.value = undefined;
            observer.onDisconnect();
          },
          onError: observer.onError,
        });
      },
    };
    return listener;
  }

  const employmentListener = createListener(getEmployments(firestore));
  const employerListener = createListener(getEmployers(firestore));
  const withdrawalListener = createListener(getWithdrawals(firestore));

  function emitDocuments(): void {
    const employment = employmentListener.value;
    if (employment === undefined) return;
    if (employment === null) throw new Error(`employment_id=${employmentId} does not exist`);
    employerListener.setDocumentId(employment.employer_id);
    withdrawalListener.setDocumentId(
      getWithdrawalId(employmentId, employment.next_withdrawal_sequence),
    );

    const employer = employerListener.value;
    const nextWithdrawal = withdrawalListener.value;
    if (employer === undefined || nextWithdrawal === undefined) return;
    if (employer === null) throw new Error(`employer_id=${employment.employer_id} does not exist`);
    observer.onValue({ employment, employer, nextWithdrawal, syncedAt: getServerTime() });
  }

  employmentListener.setDocumentId(employmentId);
  return () => {
    for (const listener of [employmentListener, employerListener, withdrawalListener]) {
      listener.unsubscribe?.();
    }
  };
}
