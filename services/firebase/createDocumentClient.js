import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  writeBatch,
} from 'firebase/firestore/lite';
import { withTimeout } from './withTimeout.js';

/** Path-based access to Firestore Lite, with a timeout on every request. */
export function createDocumentClient(firestore) {
  return {
    readDocument: async (path) => (await withTimeout(getDoc(doc(firestore, path)))).data() ?? null,

    /** Reads a whole collection, `pageSize` documents per request. `onPage` receives each page's length. */
    async readCollection(path, { pageSize = 500, onPage } = {}) {
      const documents = [];
      for (let cursor = []; ;) {
        const pageQuery = query(
          collection(firestore, path),
          orderBy(documentId()),
          ...cursor,
          limit(pageSize),
        );
        const { docs } = await withTimeout(getDocs(pageQuery));
        documents.push(...docs.map((snapshot) => snapshot.data()));
        onPage?.(docs.length);
        if (docs.length < pageSize) return documents;
        cursor = [startAfter(docs.at(-1))];
      }
    },

    /** Commits `writes`, a list of `{path, data, merge}`, atomically in one request. */
    async writeDocuments(writes, timeoutMs) {
      const batch = writeBatch(firestore);
      for (const { path, data, merge = false } of writes) batch.set(doc(firestore, path), data, { merge });
      await withTimeout(batch.commit(), timeoutMs);
    },

    deleteDocument: (path) => withTimeout(deleteDoc(doc(firestore, path))),
  };
}
