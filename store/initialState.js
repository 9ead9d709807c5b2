import { dayOf } from '@bilberry/domain/days.js';

export function initialState({ device }) {
  return {
    // 'starting', 'ready', or why the database would not open: 'keyLost', 'tooNew' or 'failed'.
    launch: 'starting',
    revision: 0,
    today: dayOf(new Date()),
    isOffline: false,
    settings: { language: device.language(), units: device.units(), fruit: 'bilberry' },

    profile: null,
    targets: null,
    draft: '',

    usage: { analysesUsed: 0, plansUsed: 0 },
    subscription: { premium: false, trialEligible: false, onTrial: false, expiresAt: null },
    offer: null,
    afterPurchase: null,

    job: null,
    overlays: 0,
    notice: null,
    analysisFailure: null,
    planFailure: null,
  };
}
