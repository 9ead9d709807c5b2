import { addMonths } from 'date-fns/addMonths';
import { isFuture } from 'date-fns/isFuture';
import { newTrialEnd, premiumStatus, trialDaysFor, trialStatus } from '../services/trial.js';

const MONTHLY_PRICE = '$4.99';

const aMonthFromNow = () => addMonths(new Date(), 1).toISOString();

/** An app store in memory. The first purchase starts the trial, and a later one buys a month. */
export function createFakeBilling({ premium = false } = {}) {
  let trialEnd = null;
  let paidUntil = premium ? aMonthFromNow() : null;
  let nextFailure = null;

  function status() {
    return paidUntil && isFuture(paidUntil) ? premiumStatus(paidUntil) : trialStatus(trialEnd);
  }

  async function unlessFailing(action) {
    const failure = nextFailure;
    nextFailure = null;
    if (failure === 'network') throw new Error('The store could not be reached.');
    return failure === 'cancelled' ? 'cancelled' : action();
  }

  function buy() {
    if (status().trialEligible) trialEnd = newTrialEnd();
    else paidUntil = aMonthFromNow();
    return 'purchased';
  }

  return {
    getStatus: async () => status(),
    getOffer: async () => ({ trialDays: trialDaysFor(status()), price: MONTHLY_PRICE }),
    purchase: () => unlessFailing(buy),
    restore: () => unlessFailing(() => (status().premium ? 'purchased' : 'nothingToRestore')),

    /** Makes the next purchase or restore end as 'cancelled', or in a 'network' error. */
    failNext(failure) {
      nextFailure = failure;
    },
  };
}
