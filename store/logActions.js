import { eatingTime } from '@bilberry/domain/days.js';
import { scaleNutrients } from '@bilberry/domain/nutrients.js';
import { atPortion } from '@bilberry/domain/portions.js';
import { queueForHealth } from '../database/healthQueue.js';
import { eraseEntry, findEntry, saveEntry } from '../database/logEntries.js';
import { newId } from '../services/newId.js';

export function logActions({ get, database, write, actions }) {
  // The change and its place in the health queue are saved together, so neither can be lost alone.
  async function writeAndMirror(entry, change) {
    await write(async (sql) => {
      await change(sql);
      if (entry.mirrored) await queueForHealth(sql, entry.id);
    });
    actions.syncHealth();
  }

  const read = (id) => database.read((sql) => findEntry(sql, id));
  const put = (entry) => writeAndMirror(entry, (sql) => saveEntry(sql, entry));

  /** `nutrients` are those of a full portion. */
  async function addEntry({ sourceType, sourceId, title, nutrients, portion, date, slot }) {
    const entry = {
      id: newId(),
      date,
      slot,
      sourceType,
      sourceId,
      title,
      portion,
      eatenAt: eatingTime(date, slot, new Date()).toISOString(),
      nutrients: atPortion(nutrients, portion),
      mirrored: get().profile.healthSync,
    };
    await put(entry);
    return entry;
  }

  async function dropEntry(id) {
    const entry = await read(id);
    if (entry) await writeAndMirror(entry, (sql) => eraseEntry(sql, id));
    return entry;
  }

  async function logResult(details) {
    const entry = await addEntry({ sourceType: 'analysis', ...details });
    actions.notify({
      message: `log.done.${entry.slot}`,
      isSuccess: true,
      onUndo: () => dropEntry(entry.id),
    });
    return true;
  }

  async function changeEntry(id, changes) {
    const entry = await read(id);
    const changed = { ...entry, ...changes };
    await put({
      ...changed,
      nutrients: scaleNutrients(entry.nutrients, changed.portion / entry.portion),
    });
  }

  async function removeEntry(id) {
    const entry = await dropEntry(id);
    if (entry) actions.notify({ message: 'log.removed', onUndo: () => put(entry) });
  }

  return { addEntry, dropEntry, logResult, changeEntry, removeEntry };
}
