import pLimit from 'p-limit';
import { leaveHealthQueue, listHealthQueue, queueForHealth } from '../database/healthQueue.js';
import { findEntry, listMirroredEntryIds } from '../database/logEntries.js';

/** Keeps the phone's health store in step with the log, without ever holding the log up. */
export function healthActions({ get, services: { health }, database, actions }) {
  const inTurn = pLimit(1);

  async function switchOff(reason) {
    await actions.changeProfile({ healthSync: false });
    actions.notify({ message: `health.${reason}` });
  }

  // With sync off, a removed entry still loses its samples, while a changed one waits its turn.
  async function mirror({ position, entryId }) {
    const entry = await database.read((sql) => findEntry(sql, entryId));
    if (entry && !get().profile.healthSync) return;
    await (entry ? health.write(entry) : health.remove(entryId));
    await database.write((sql) => leaveHealthQueue(sql, position));
  }

  // What fails stays queued for the next change to the log, resume or launch.
  async function workThroughQueue() {
    for (const queued of await database.read(listHealthQueue)) {
      try {
        await mirror(queued);
      } catch (error) {
        if (error.code === 'denied' && get().profile.healthSync) await switchOff('denied');
      }
    }
  }

  const syncHealth = () => inTurn(workThroughQueue).catch(console.error);

  async function switchHealthSync(on) {
    const access = on ? await health.requestAccess() : 'granted';
    if (access !== 'granted') return switchOff(access);
    await actions.changeProfile({ healthSync: on });
    return syncHealth();
  }

  // Each entry is queued as its samples go, so that they return if the user keeps their data.
  async function removeEverySample() {
    const queued = await database.read(listHealthQueue);
    const mirrored = await database.read(listMirroredEntryIds);
    let isClean = true;
    for (const entryId of new Set([...mirrored, ...queued.map((row) => row.entryId)])) {
      try {
        await health.remove(entryId);
        await database.write((sql) => queueForHealth(sql, entryId));
      } catch {
        isClean = false;
      }
    }
    return isClean;
  }

  return { syncHealth, switchHealthSync, removeHealthSamples: () => inTurn(removeEverySample) };
}
