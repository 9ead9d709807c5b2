import { accessDenied } from '../services/health/accessDenied.js';

/** A health store in memory. */
export function createFakeHealth() {
  const samples = new Map();
  let refused = false;
  let failing = false;

  function requireWorking() {
    if (refused) throw accessDenied();
    if (failing) throw new Error('The health store is not answering.');
  }

  return {
    requestAccess: async () => (refused ? 'denied' : 'granted'),

    async write({ id, nutrients: { kcal, proteinG, carbsG, fatG } }) {
      requireWorking();
      samples.set(id, { entryId: id, kcal, proteinG, carbsG, fatG });
    },

    async remove(entryId) {
      requireWorking();
      samples.delete(entryId);
    },

    samples: () => [...samples.values()],

    /** Refuses every later request, and withdraws any permission already given. */
    refuseAccess() {
      refused = true;
    },

    setFailing(isFailing) {
      failing = isFailing;
    },
  };
}
