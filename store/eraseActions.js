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

  async function eraseEverywhere(mayRemain) {
    if (!(await actions.revokeEveryShare()) && !mayRemain.includes('shares')) return 'shares';
    if (!(await actions.removeHealthSamples()) && !mayRemain.includes('health')) return 'health';
    await erasePhoneData();
    return null;
  }

  /**
   * Stops at the first thing that cannot be removed, 'shares' or 'health', and resolves to it.
   * It goes on past those that the user has agreed `mayRemain`.
   */
  function eraseEverything(mayRemain = []) {
    return actions.runJob('erase', () => eraseEverywhere(mayRemain), { canCancel: false });
  }

  return { erasePhoneData, eraseEverything };
}
