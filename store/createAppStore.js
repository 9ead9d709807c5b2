import { createStore } from 'zustand/vanilla';
import { createDatabase } from '../database/createDatabase.js';
import { analysisActions } from './analysisActions.js';
import { billingActions } from './billingActions.js';
import { createQueries } from './createQueries.js';
import { draftActions } from './draftActions.js';
import { eraseActions } from './eraseActions.js';
import { feedbackActions } from './feedbackActions.js';
import { generationActions } from './generationActions.js';
import { healthActions } from './healthActions.js';
import { initialState } from './initialState.js';
import { lifecycleActions } from './lifecycleActions.js';
import { logActions } from './logActions.js';
import { mealActions } from './mealActions.js';
import { planActions } from './planActions.js';
import { profileActions } from './profileActions.js';
import { resultActions } from './resultActions.js';
import { settingsActions } from './settingsActions.js';
import { shareActions } from './shareActions.js';

const ACTION_GROUPS = [
  analysisActions,
  billingActions,
  draftActions,
  eraseActions,
  feedbackActions,
  generationActions,
  healthActions,
  lifecycleActions,
  logActions,
  mealActions,
  planActions,
  profileActions,
  resultActions,
  settingsActions,
  shareActions,
];

/** An action that a screen calls never rejects: it shows its error and resolves to undefined. */
function showingErrors(action, showError) {
  return async (...inputs) => {
    try {
      return await action(...inputs);
    } catch (error) {
      showError(error);
      return undefined;
    }
  };
}

/** Screens read `state` and `queries`, and change things only through `actions`. */
export function createAppStore(services) {
  const database = createDatabase(services.storage);
  const state = createStore(() => initialState(services));

  // A new revision makes the screen in front run its queries again.
  async function write(work) {
    const result = await database.write(work);
    state.setState(({ revision }) => ({ revision: revision + 1 }));
    return result;
  }

  const actions = {};
  const tools = { get: state.getState, set: state.setState, services, database, write, actions };
  for (const group of ACTION_GROUPS) Object.assign(actions, group(tools));

  const forScreens = Object.entries(actions).map(([name, action]) => [
    name,
    showingErrors(action, actions.showError),
  ]);
  return {
    services,
    state,
    queries: createQueries(database),
    actions: Object.fromEntries(forScreens),
  };
}
