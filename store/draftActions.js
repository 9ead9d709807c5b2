import { findDocument, saveDocument } from '../database/documents.js';

/** The text in Analyze's box. It is saved as it is typed, so that it survives a restart. */
export function draftActions({ get, set, database, actions }) {
  async function loadDraft() {
    set({ draft: (await database.read((sql) => findDocument(sql, 'draft'))) ?? '' });
  }

  function changeDraft(draft) {
    set({ draft, analysisFailure: null });
    return database.write((sql) => saveDocument(sql, 'draft', draft));
  }

  async function clearDraft() {
    const { draft } = get();
    await changeDraft('');
    actions.notify({ message: 'analyze.cleared', onUndo: () => changeDraft(draft) });
  }

  return { loadDraft, changeDraft, clearDraft };
}
