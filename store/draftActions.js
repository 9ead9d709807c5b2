import pLimit from 'p-limit';
import { findDocument, saveDocument } from '../database/documents.js';

/** The text in Analyze's box. It is saved as it is typed, so that it survives a restart. */
export function draftActions({ get, set, database, actions }) {
  const inTurn = pLimit(1);

  async function loadDraft() {
    set({ draft: (await database.read((sql) => findDocument(sql, 'draft'))) ?? '' });
  }

  // Fast typing must not leave a line of saves for the analysis to wait behind.
  async function saveUnlessOutdated(draft) {
    if (draft === get().draft) await database.write((sql) => saveDocument(sql, 'draft', draft));
  }

  function changeDraft(draft) {
    set({ draft, analysisFailure: null });
    return inTurn(saveUnlessOutdated, draft);
  }

  async function clearDraft() {
    const { draft } = get();
    await changeDraft('');
    actions.notify({ message: 'analyze.cleared', onUndo: () => changeDraft(draft) });
  }

  return { loadDraft, changeDraft, clearDraft };
}
