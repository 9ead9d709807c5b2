const FREE_USES = 1;

export function isPremium(subscription, now) {
  return (
    subscription.premium && (!subscription.expiresAt || new Date(subscription.expiresAt) > now)
  );
}

/** `counter` is `analysesUsed` or `plansUsed`. */
export function freeUsesLeft(usage, counter) {
  return Math.max(0, FREE_USES - usage[counter]);
}
