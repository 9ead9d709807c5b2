import {
  withItemGrams,
  withItemRemoved,
  withOwnTitle,
  withServings,
} from '@bilberry/domain/corrections.js';
import * as analyses from '../database/analyses.js';

/** Correcting and deleting results. All of it is free and works offline. */
export function resultActions({ get, set, services: { photos }, database, write, actions }) {
  async function correct(id, change) {
    await write(async (sql) =>
      analyses.saveAnalysis(sql, change(await analyses.findAnalysis(sql, id))),
    );
    return true;
  }

  const restoreItem = (id, index) => correct(id, (result) => withItemRemoved(result, index, false));

  async function removeItem(id, index) {
    await correct(id, (result) => withItemRemoved(result, index, true));
    actions.notify({ message: 'result.itemRemoved', onUndo: () => restoreItem(id, index) });
  }

  async function eraseAnalysis({ id, photo }) {
    if (photo) await photos.remove(photo);
    await write((sql) => analyses.eraseAnalysis(sql, id));
  }

  async function deleteAnalysis(id) {
    const analysis = await database.read((sql) => analyses.findAnalysis(sql, id));
    if (!analysis) return;
    await write((sql) => analyses.markAnalysisDeleted(sql, id, true));
    if (get().analysisFailure?.id === id) set({ analysisFailure: null });
    actions.notify({
      message: 'history.deleted',
      onUndo: () => write((sql) => analyses.markAnalysisDeleted(sql, id, false)),
      onKept: () => eraseAnalysis(analysis),
    });
  }

  /** Finishes the deletions whose Undo was still on offer when the app was closed. */
  async function eraseDeletedAnalyses() {
    for (const analysis of await database.read(analyses.listDeletedAnalyses))
      await eraseAnalysis(analysis);
  }

  return {
    renameResult: (id, title) => correct(id, (result) => withOwnTitle(result, title)),
    changeServings: (id, servings) => correct(id, (result) => withServings(result, servings)),
    changeItemGrams: (id, index, grams) =>
      correct(id, (result) => withItemGrams(result, index, grams)),
    removeItem,
    restoreItem,
    deleteAnalysis,
    eraseAnalysis,
    eraseDeletedAnalyses,
  };
}
