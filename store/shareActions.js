import { withTotals } from '@bilberry/domain/analysis.js';
import { saveAnalysis } from '../database/analyses.js';
import { eraseShare, insertShare, listLiveShares } from '../database/shares.js';
import { newId } from '../services/newId.js';
import { errorCode } from './errorCode.js';

export function shareActions({ services: { api }, database, write, actions }) {
  function publishShare(share) {
    return actions.runJob('share', async (signal) => {
      const record = {
        ...(await api.createShare(share, signal)),
        kind: share.kind,
        label: share.kind === 'plan' ? share.data.date : share.data.title,
        createdAt: new Date().toISOString(),
      };
      await write((sql) => insertShare(sql, record));
      return record;
    });
  }

  async function revoke(record) {
    await api.revokeShare(record);
    await write((sql) => eraseShare(sql, record.shareCode));
  }

  function revokeShare(record) {
    async function revokeAndSaySo() {
      await revoke(record);
      actions.notify({ message: 'shares.revoked' });
    }
    return actions.runJob('share', revokeAndSaySo, { canCancel: false });
  }

  /** Resolves to whether every share is gone. */
  async function revokeEveryShare() {
    const records = await database.read((sql) => listLiveShares(sql, new Date()));
    const outcomes = await Promise.allSettled(records.map(revoke));
    return outcomes.every(({ status }) => status === 'fulfilled');
  }

  /** Resolves to `{ share }` or `{ error }`. */
  function fetchShare(code) {
    return actions.runJob('share', async (signal) => {
      try {
        return { share: await api.readShare(code, signal) };
      } catch (error) {
        return { error: errorCode(error) };
      }
    });
  }

  async function importAnalysis(data) {
    const id = newId();
    const createdAt = new Date().toISOString();
    const analysis = {
      ...data,
      id,
      createdAt,
      mode: 'shared',
      status: 'done',
      unread: [],
      benefits: [],
      suggestions: [],
    };
    await write((sql) => saveAnalysis(sql, withTotals(analysis)));
    return id;
  }

  async function importPlan({ date, country, meals }) {
    await actions.replacePlan({ date, country, meals, unfilled: [] });
    return true;
  }

  return { publishShare, revokeShare, revokeEveryShare, fetchShare, importAnalysis, importPlan };
}
