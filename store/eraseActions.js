/** Delete all data. The usage counters, the language and the look stay. */
export function eraseActions({ set, services: { photos }, database, actions }) {
  async function erasePhoneData() {
    set({ launch: 'starting', notice: null, analysisFailure: null, planFailure: null });
    try {
      await photos.removeAll();
      await database.erase();
    } finally {
      await actions.start();
    }
  }

  async function eraseEverywhere() {
    const remains = [];
    if (!(await actions.revokeEveryShare())) remains.push('shares');
    if (!(await actions.removeHealthSamples())) remains.push('health');
    if (remains.length === 0) await erasePhoneData();
    return remains;
  }

  return {
    erasePhoneData,
    /** Resolves to what could not be removed. The phone's own data then stays, for the user to decide. */
    eraseEverything: () => actions.runJob('erase', eraseEverywhere, { canCancel: false }),
  };
}
