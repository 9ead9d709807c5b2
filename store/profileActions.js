import { dayOf } from '@bilberry/domain/days.js';
import { profileSchema, startingProfile, withAllowedGoal } from '@bilberry/domain/profile.js';
import { MAX_LIST_ENTRIES } from '@bilberry/domain/restrictions.js';
import { targetsFor } from '@bilberry/domain/targets.js';
import { findDocument, saveDocument } from '../database/documents.js';
import { findTargetsOn, saveTargets } from '../database/targets.js';

async function storeProfile(sql, changesFor) {
  const now = new Date();
  const year = now.getFullYear();
  const stored = (await findDocument(sql, 'profile')) ?? startingProfile(year);
  const asked = profileSchema.parse({ ...stored, ...changesFor(stored) });
  const profile = withAllowedGoal(asked, year);
  await saveDocument(sql, 'profile', profile);

  const targets = targetsFor(profile, year);
  const earlier = await findTargetsOn(sql, dayOf(now));
  if (JSON.stringify(targets) !== JSON.stringify(earlier))
    await saveTargets(sql, dayOf(now), targets);

  return { profile, targets, goalChanged: profile.goal !== asked.goal };
}

export function profileActions({ get, set, write, actions }) {
  // Changes are worked out from the stored profile, so that quick taps cannot overwrite each other.
  async function save(changesFor) {
    const { profile, targets, goalChanged } = await write((sql) => storeProfile(sql, changesFor));
    set({ profile, targets });
    if (goalChanged) actions.notify({ message: 'profile.goalChanged' });
    return true;
  }

  function addToProfile(list, entries) {
    if (get().profile[list].length + entries.length > MAX_LIST_ENTRIES) {
      return actions.notify({ message: 'profile.listFull' });
    }
    return save((profile) => ({ [list]: [...new Set([...profile[list], ...entries])] }));
  }

  return {
    // Saving at launch lets the targets follow the user's age.
    loadProfile: () => save(() => ({})),
    changeProfile: (changes) => save(() => changes),
    finishOnboarding: () => save(() => ({ isOnboarded: true })),
    addToProfile,
    removeFromProfile: (list, entry) =>
      save((profile) => ({ [list]: profile[list].filter((other) => other !== entry) })),
  };
}
