import { closeness } from '@bilberry/domain/closeness.js';
import { DAYS_AVERAGED } from '@bilberry/domain/deficiencyRisks.js';
import { sumNutrients } from '@bilberry/domain/nutrients.js';
import { findAnalysis, listAnalyses, listRecentResults } from '../database/analyses.js';
import { listDailyKcal, listEntriesOfLoggedDays, listEntriesOn } from '../database/logEntries.js';
import { findPlan } from '../database/plans.js';
import { listLiveShares } from '../database/shares.js';
import { findTargetsOn } from '../database/targets.js';

const RECENT_RESULTS = 12;

async function readDay(sql, date) {
  const entries = await listEntriesOn(sql, date);
  const eaten = sumNutrients(entries.map((entry) => entry.nutrients));
  return { entries, eaten, targets: await findTargetsOn(sql, date) };
}

async function readMonth(sql, month) {
  const closenessByDay = {};
  for (const { date, kcal } of await listDailyKcal(sql, month)) {
    const targets = await findTargetsOn(sql, date);
    closenessByDay[date] = closeness(kcal, targets.kcal);
  }
  return closenessByDay;
}

/** What the screens read from the database, through `useQuery`. */
export function createQueries({ read }) {
  return {
    analysis: (id) => read((sql) => findAnalysis(sql, id)),
    history: (page) => read((sql) => listAnalyses(sql, page)),
    recentResults: () => read((sql) => listRecentResults(sql, RECENT_RESULTS)),
    day: (date) => read((sql) => readDay(sql, date)),
    month: (month) => read((sql) => readMonth(sql, month)),
    recentEntries: (today) => read((sql) => listEntriesOfLoggedDays(sql, today, DAYS_AVERAGED)),
    plan: (date) => read((sql) => findPlan(sql, date)),
    shares: () => read((sql) => listLiveShares(sql, new Date())),
  };
}
