import { errorCode } from './errorCode.js';

/** The notice at the foot of the screen, and the veil over it while the user waits. */
export function feedbackActions({ get, set }) {
  let noticesShown = 0;

  function dismissNotice() {
    const { notice } = get();
    set({ notice: null });
    notice?.onKept?.().catch(console.error);
  }

  /**
   * A notice has a `message` key or an `error` code. With `onUndo` it offers
   * Undo, and `onKept` runs once that chance has passed.
   */
  function notify(notice) {
    dismissNotice();
    noticesShown += 1;
    set({ notice: { ...notice, id: noticesShown } });
  }

  async function undo() {
    const { notice } = get();
    set({ notice: null });
    await notice?.onUndo();
  }

  function showError(error) {
    const code = errorCode(error);
    if (code !== 'cancelled') notify({ error: code });
  }

  /** Runs `work` under the veil. One job runs at a time, so a double tap starts no second. */
  async function runJob(kind, work, { canCancel = true } = {}) {
    if (get().job) return undefined;
    const controller = new AbortController();
    set({ job: { kind, cancel: canCancel ? () => controller.abort() : null } });
    try {
      return await work(controller.signal);
    } finally {
      set({ job: null });
    }
  }

  const countOverlay = (change) => set({ overlays: get().overlays + change });

  return { countOverlay, notify, dismissNotice, undo, showError, runJob };
}
