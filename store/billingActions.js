export function billingActions({ get, set, services: { billing, smallStore } }) {
  async function loadUsage() {
    const stored = JSON.parse(await smallStore.getItem('usage'));
    set({ usage: { ...get().usage, ...stored } });
  }

  async function countUse(counter) {
    const usage = { ...get().usage, [counter]: get().usage[counter] + 1 };
    set({ usage });
    await smallStore.setItem('usage', JSON.stringify(usage));
  }

  async function readSubscription() {
    const [subscription, offer] = await Promise.all([billing.getStatus(), billing.getOffer()]);
    set({ subscription, offer });
  }

  /** Resolves to the billing outcome, or to 'failed' when the app store cannot be reached. */
  async function askStore(request) {
    try {
      const outcome = await request();
      await readSubscription();
      return outcome;
    } catch {
      return 'failed';
    }
  }

  function resumeAfterPurchase() {
    const { afterPurchase } = get();
    set({ afterPurchase: null });
    return afterPurchase?.();
  }

  return {
    loadUsage,
    countUse,
    // While the app store is out of reach, the last known status stands.
    refreshSubscription: () => readSubscription().catch(() => {}),
    purchase: () => askStore(() => billing.purchase()),
    restorePurchase: () => askStore(() => billing.restore()),
    holdUntilPurchase: (action) => set({ afterPurchase: action }),
    resumeAfterPurchase,
  };
}
