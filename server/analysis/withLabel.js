import { KCAL_PER_GRAM } from '@bilberry/domain/nutrients.js';

const MACROS = Object.keys(KCAL_PER_GRAM);
const PARTS_OF = { carbsG: ['sugarG', 'fiberG'], fatG: ['saturatedFatG'] };
const KJ_PER_KCAL = 4.184;
const SODIUM_MG_PER_SALT_G = 400;

const sum = (keys, amountOf) => keys.reduce((total, key) => total + amountOf(key), 0);
const energyOf = (macros, figures) => sum(macros, (key) => figures[key] * KCAL_PER_GRAM[key]);

function statedPer100g({ figures, perGrams }, itemGrams) {
  const { kJ, saltG, ...stated } = Object.fromEntries(
    figures.map(({ nutrient, amount }) => [nutrient, (amount * 100) / (perGrams ?? itemGrams)]),
  );
  if (kJ !== undefined) stated.kcal ??= kJ / KJ_PER_KCAL;
  if (saltG !== undefined) stated.sodiumMg ??= saltG * SODIUM_MG_PER_SALT_G;
  return stated;
}

/** A stated energy sizes the macros that were not stated. Otherwise energy follows the macros. */
function balancedEnergy(usual, stated) {
  const statedMacros = MACROS.filter((key) => key in stated);
  const statedEnergy = energyOf(statedMacros, stated);
  if (!('kcal' in stated)) {
    return { kcal: Math.max(0, usual.kcal + statedEnergy - energyOf(statedMacros, usual)) };
  }
  const others = MACROS.filter((key) => !(key in stated) && usual[key] > 0);
  const factor = Math.max(0, stated.kcal - statedEnergy) / energyOf(others, usual);
  return Object.fromEntries(others.map((key) => [key, usual[key] * factor]));
}

/** Parts that were not stated keep their usual share of the whole, as far as there is room. */
function fittedParts(whole, wholeAmount, usual, stated) {
  const statedAmount = sum(PARTS_OF[whole], (key) => stated[key] ?? 0);
  const others = PARTS_OF[whole].filter((key) => !(key in stated) && usual[key] > 0);
  const usualAmount = sum(others, (key) => usual[key]);
  const factor = Math.min(
    wholeAmount / Math.max(usual[whole], usualAmount),
    Math.max(0, wholeAmount - statedAmount) / usualAmount,
  );
  return {
    [whole]: Math.max(wholeAmount, statedAmount),
    ...Object.fromEntries(others.map((key) => [key, usual[key] * factor])),
  };
}

/**
 * A food's usual figures per 100 g, corrected by a label. What the label states stands as it is.
 * The rest is brought into line, so that "muffin, 200 kcal" does not show 400 kcal of macros.
 */
export function withLabel(usual, label, itemGrams) {
  const stated = statedPer100g(label, itemGrams);
  const figures = { ...usual, ...balancedEnergy(usual, stated), ...stated };
  return {
    ...figures,
    ...fittedParts('carbsG', figures.carbsG, usual, stated),
    ...fittedParts('fatG', figures.fatG, usual, stated),
    ...stated,
  };
}
