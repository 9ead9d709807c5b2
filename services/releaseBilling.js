import AsyncStorage from '@react-native-async-storage/async-storage';
import { newTrialEnd, premiumStatus, trialDaysFor, trialStatus } from './trial.js';

const TRIAL_END = 'billing.trialEnd';

/** Billing for a build that cannot take money: one free trial, or Premium for everyone. */
export function createReleaseBilling({ premiumForAll }) {
  async function getStatus() {
    return premiumForAll ? premiumStatus(null) : trialStatus(await AsyncStorage.getItem(TRIAL_END));
  }

  async function getOffer() {
    return { trialDays: trialDaysFor(await getStatus()), price: null };
  }

  async function restore() {
    const { premium } = await getStatus();
    return premium ? 'purchased' : 'unavailable';
  }

  async function purchase() {
    const { trialEligible } = await getStatus();
    if (!trialEligible) return restore();
    await AsyncStorage.setItem(TRIAL_END, newTrialEnd());
    return 'purchased';
  }

  return { getStatus, getOffer, purchase, restore };
}
