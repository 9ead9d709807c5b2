import { ApiError } from '../ApiError.js';

/** The ceiling on one process's model and image calls. It starts afresh at midnight UTC. */
export function createCallBudget(callsPerDay) {
  let day;
  let spent;

  return {
    spend() {
      const today = new Date().toISOString().slice(0, 10);
      if (today !== day) {
        day = today;
        spent = 0;
      }
      if (spent >= callsPerDay) {
        throw new ApiError('dailyLimit', { detail: 'DAILY_MODEL_CALL_LIMIT has been reached.' });
      }
      spent += 1;
    },
  };
}
