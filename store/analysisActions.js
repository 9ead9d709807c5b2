import { findAnalysis, saveAnalysis } from '../database/analyses.js';
import { newId } from '../services/newId.js';
import { errorCode } from './errorCode.js';

// Asking again cannot help with these: the input has to change.
const REFUSALS = [
  'noFood',
  'linkOnly',
  'emptyText',
  'textTooLong',
  'tooManyItems',
  'invalidImage',
  'tooLarge',
];

function newAnalysis(input) {
  return { id: newId(), createdAt: new Date().toISOString(), ...input };
}

/** Asking for an analysis. Each way of asking resolves to the id of the result, if there is one. */
export function analysisActions({ get, set, services: { api, photos }, database, write, actions }) {
  async function requestFor({ mode, inputText, photo }) {
    const { diets, allergens, medications } = get().profile;
    const input = photo ? { image: await photos.read(photo) } : { text: inputText };
    return { mode, ...input, language: get().settings.language, diets, allergens, medications };
  }

  async function recordFailure(analysis, code) {
    const isCancelled = code === 'cancelled';
    const canRetry = !isCancelled && !REFUSALS.includes(code);
    const wasInHistory = analysis.status === 'failed';

    if (canRetry || wasInHistory) {
      const error = isCancelled ? analysis.error : code;
      await write((sql) => saveAnalysis(sql, { ...analysis, status: 'failed', error }));
    } else {
      await actions.eraseAnalysis(analysis);
    }
    if (!isCancelled) {
      set({ analysisFailure: { id: analysis.id, inputText: analysis.inputText, code, canRetry } });
    }
  }

  async function attempt(analysis, signal) {
    set({ analysisFailure: null });
    await write((sql) => saveAnalysis(sql, { ...analysis, status: 'pending', error: null }));
    try {
      const result = await api.analyze(await requestFor(analysis), signal);
      await write((sql) =>
        saveAnalysis(sql, { ...analysis, ...result, status: 'done', error: null }),
      );
    } catch (error) {
      await recordFailure(analysis, errorCode(error));
      return null;
    }
    await actions.countUse('analysesUsed');
    if (get().draft.trim() === analysis.inputText) await actions.changeDraft('');
    return analysis.id;
  }

  function attemptAgain(id) {
    return actions.runJob('analysis', async (signal) =>
      attempt(await database.read((sql) => findAnalysis(sql, id)), signal),
    );
  }

  // A second failure leaves its row or card looking as it did, so a notice tells of it.
  async function retryAnalysis(id) {
    const resultId = await attemptAgain(id);
    const failure = get().analysisFailure;
    if (failure) actions.notify({ error: failure.code });
    return resultId;
  }

  function analyzeDraft() {
    const { draft, analysisFailure: failure } = get();
    const inputText = draft.trim();
    if (failure?.canRetry && failure.inputText === inputText) return attemptAgain(failure.id);
    return actions.runJob('analysis', (signal) =>
      attempt(newAnalysis({ mode: 'text', inputText }), signal),
    );
  }

  function analyzePhoto(mode, uri) {
    return actions.runJob('analysis', async (signal) =>
      attempt(newAnalysis({ mode, photo: await photos.keep(uri) }), signal),
    );
  }

  async function analyzeFromGallery(mode) {
    const uri = await photos.pick();
    return uri ? analyzePhoto(mode, uri) : null;
  }

  return { analyzeDraft, analyzePhoto, analyzeFromGallery, retryAnalysis };
}
