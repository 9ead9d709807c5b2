import { standInModel } from '../../../dev/standIn/standInModel.js';
import { cleanText } from '../../../server/analysis/cleanText.js';
import { facts } from '../../../server/questions/facts.js';
import { reading } from '../../../server/questions/reading.js';

/** Asks as the server does, and throws if the reply does not pass the question's schema. */
export async function askStandIn(question, input) {
  return question.schema.parse(await standInModel.ask(question, input));
}

export function read(text, language = 'en') {
  return askStandIn(reading, { mode: 'text', text: cleanText(text), language });
}

export async function genericsIn(text, language) {
  const { items } = await read(text, language);
  return items.map(({ generic }) => generic);
}

/** The first item of a text, with its facts. */
export async function itemIn(text) {
  const [item] = (await read(text)).items;
  return { ...item, ...(await askStandIn(facts, { food: item.generic.toLowerCase() })) };
}
