import { shiftDay } from '@bilberry/domain/days.js';
import { createAppStore } from '../store/createAppStore.js';
import { createPhone } from './createPhone.js';
import { startFakeServer } from './fakeServer.js';
import { anAnalysis } from './foods.js';

export async function launchStore(phone) {
  const { state, actions, queries } = createAppStore(phone);
  await actions.start();
  return { state: state.getState, actions, queries };
}

/** The store of a user who is past onboarding, with shortcuts for the things that they do. */
export async function startStore({ server: givenServer, profile, ...phoneOptions } = {}) {
  const server = givenServer ?? (await startFakeServer());
  const phone = createPhone(server.url, phoneOptions);
  const { state, actions, queries } = await launchStore(phone);
  const { today } = state();
  await actions.changeProfile({ isOnboarded: true, ...profile });

  async function analyze(text = 'a bowl of rice') {
    await actions.changeDraft(text);
    return actions.analyzeDraft();
  }

  function addResult(analysis = anAnalysis()) {
    server.answer('POST /analyze', analysis);
    return analyze(analysis.inputText);
  }

  async function log({ daysAgo = 0, kcal, ...details } = {}) {
    const { title, nutrients } = anAnalysis({ kcal });
    const date = shiftDay(today, -daysAgo);
    await actions.logResult({
      sourceId: 'source',
      title,
      nutrients,
      portion: 100,
      slot: 'lunch',
      date,
      ...details,
    });
    return (await queries.day(date)).entries.at(-1);
  }

  async function plan() {
    await actions.generatePlan({ date: today, country: null });
    return queries.plan(today);
  }

  const history = (search = '') => queries.history({ search, limit: 50 });

  return { server, phone, state, actions, queries, today, analyze, addResult, log, plan, history };
}
