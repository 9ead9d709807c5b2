import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';

const TRIAL_DAYS = 3;

/** When a trial that starts now will end, in ISO form. */
export function newTrialEnd() {
  return addDays(new Date(), TRIAL_DAYS).toISOString();
}

/** The billing status of someone who has bought nothing. `trialEnd` is null before any trial. */
export function trialStatus(trialEnd) {
  const onTrial = trialEnd !== null && isFuture(trialEnd);
  return {
    premium: onTrial,
    trialEligible: trialEnd === null,
    expiresAt: onTrial ? trialEnd : null,
    onTrial,
  };
}

/** The billing status of someone who has Premium outright. */
export function premiumStatus(expiresAt) {
  return { premium: true, trialEligible: false, expiresAt, onTrial: false };
}

export function trialDaysFor(status) {
  return status.trialEligible ? TRIAL_DAYS : 0;
}
