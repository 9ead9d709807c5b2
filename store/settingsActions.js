import { LANGUAGES } from '@bilberry/domain/languages.js';

/** Language, units and theme. They live outside the database, as screens need them without it. */
export function settingsActions({ get, set, services: { smallStore, direction }, database }) {
  const matchDirection = () =>
    direction.set(Boolean(LANGUAGES[get().settings.language].rightToLeft));

  async function loadSettings() {
    const stored = JSON.parse(await smallStore.getItem('settings'));
    set({ settings: { ...get().settings, ...stored } });
    await matchDirection();
  }

  async function changeSettings(changes) {
    const settings = { ...get().settings, ...changes };
    set({ settings });
    await smallStore.setItem('settings', JSON.stringify(settings));
  }

  async function chooseLanguage(language) {
    await changeSettings({ language });
    // A change of direction reloads the app, so the writes still in line go first.
    await database.idle();
    await matchDirection();
  }

  return { loadSettings, changeSettings, chooseLanguage };
}
