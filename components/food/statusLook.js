export const statusLook = {
  ok: { tone: 'good', icon: 'check-circle' },
  warn: { tone: 'check', icon: 'alert' },
  fail: { tone: 'caution', icon: 'alert-circle' },
};
