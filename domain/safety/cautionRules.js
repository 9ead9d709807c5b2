/*
 * A rule applies to a food that shows any of its `tags`, or that has at least `from` of its
 * `nutrient` in one serving. A rule with neither applies to every food. `rulesOut` keeps the food
 * out of meal plans. `isAboutTiming` marks a nutrient that need only be kept apart from the dose.
 */

const alcohol = (code, source) => ({ code, tags: ['alcohol'], source, rulesOut: true });

/** Keyed by the groups of names/medicines.js. */
export const MEDICINE_RULES = {
  vitaminKAntagonist: [
    { code: 'vitaminK', nutrient: 'vitaminKMcg', from: 60, source: 'NHS' },
    // Food tables leave out natto's vitamin K2, so the word list has a tag of its own for it.
    { code: 'natto', tags: ['natto'], source: 'NIH', rulesOut: true },
    { code: 'bleeding', tags: ['grapefruit', 'cranberry'], source: 'NHS', rulesOut: true },
    alcohol('alcoholBleeding', 'NHS'),
  ],
  raisedByGrapefruit: [{ code: 'grapefruit', tags: ['grapefruit'], source: 'NHS', rulesOut: true }],
  amiodaroneOrBuspirone: [
    { code: 'grapefruit', tags: ['grapefruit'], source: 'FDA', rulesOut: true },
  ],
  fexofenadine: [{ code: 'lessAbsorbed', tags: ['fruitJuice', 'grapefruit'], source: 'FDA' }],
  maoInhibitor: [
    { code: 'tyramine', tags: ['tyramine', 'favaBean'], source: 'FDA', rulesOut: true },
  ],
  raisesPotassium: [
    { code: 'saltSubstitute', tags: ['saltSubstitute'], source: 'MedlinePlus', rulesOut: true },
    { code: 'potassium', nutrient: 'potassiumMg', from: 700, source: 'MedlinePlus' },
  ],
  digoxinOrThiazide: [{ code: 'liquorice', tags: ['liquorice'], source: 'FDA', rulesOut: true }],
  levothyroxine: [
    { code: 'lessAbsorbed', tags: ['soy', 'walnut'], source: 'MedlinePlus' },
    { code: 'lessAbsorbed', tags: ['coffee', 'caffeine'], source: 'NHS' },
    { code: 'fibre', nutrient: 'fiberG', from: 10, source: 'MedlinePlus', isAboutTiming: true },
  ],
  bisphosphonate: [{ code: 'anyFood', source: 'NHS' }],
  boundByCalcium: [
    { code: 'lessAbsorbed', tags: ['milk'], source: 'MedlinePlus' },
    {
      code: 'calcium',
      nutrient: 'calciumMg',
      from: 260,
      source: 'MedlinePlus',
      isAboutTiming: true,
    },
  ],
  strengthensCaffeine: [{ code: 'caffeine', tags: ['caffeine'], source: 'MedlinePlus' }],
  levodopa: [
    {
      code: 'proteinAbsorption',
      nutrient: 'proteinG',
      from: 25,
      source: 'NHS',
      isAboutTiming: true,
    },
  ],
  lithium: [{ code: 'steadySalt', nutrient: 'sodiumMg', from: 1150, source: 'NHS' }],
  metronidazole: [alcohol('alcoholSickness', 'NHS')],
  lowersBloodSugar: [alcohol('alcoholBloodSugar', 'NIH')],
  sedative: [alcohol('alcoholSedation', 'NIH')],
  strainsLiver: [alcohol('alcoholLiver', 'NIH')],
  antiInflammatory: [alcohol('alcoholBleeding', 'NIH')],
};

/** Keyed by the ids of CONDITIONS. */
export const CONDITION_RULES = {
  diabetes: [
    { code: 'sugar', nutrient: 'sugarG', from: 25, source: 'MedlinePlus' },
    { code: 'carbs', nutrient: 'carbsG', from: 60, source: 'MedlinePlus' },
    alcohol('alcoholBloodSugar', 'MedlinePlus'),
  ],
  highBloodPressure: [
    { code: 'sodium', nutrient: 'sodiumMg', from: 600, source: 'NIH' },
    { code: 'liquorice', tags: ['liquorice'], source: 'FDA', rulesOut: true },
  ],
  kidneyDisease: [
    { code: 'starFruit', tags: ['starFruit'], source: 'NIH', rulesOut: true },
    { code: 'saltSubstitute', tags: ['saltSubstitute'], source: 'NIH', rulesOut: true },
    { code: 'sodium', nutrient: 'sodiumMg', from: 600, source: 'NIH' },
    { code: 'protein', nutrient: 'proteinG', from: 25, source: 'NIH' },
    { code: 'potassium', nutrient: 'potassiumMg', from: 400, source: 'NIH' },
    { code: 'phosphorus', nutrient: 'phosphorusMg', from: 250, source: 'NIH' },
  ],
  coeliac: [
    { code: 'gluten', tags: ['gluten'], source: 'NIH', rulesOut: true },
    { code: 'oats', tags: ['oats'], source: 'NIH', rulesOut: true },
  ],
  gout: [
    {
      code: 'gout',
      tags: ['highPurine', 'organMeat', 'alcohol'],
      source: 'MedlinePlus',
      rulesOut: true,
    },
  ],
  pregnancy: [
    alcohol('pregnancyAlcohol', 'NHS'),
    { code: 'pregnancyLiver', tags: ['organMeat'], source: 'NHS', rulesOut: true },
    { code: 'listeria', tags: ['unpasteurisedDairy'], source: 'NHS', rulesOut: true },
    { code: 'rawFood', tags: ['rawMeatOrEgg', 'rawShellfish'], source: 'NHS', rulesOut: true },
    { code: 'pregnancyMercury', tags: ['highMercuryFish'], source: 'NHS', rulesOut: true },
    { code: 'pregnancyCaffeine', tags: ['caffeine'], source: 'NHS' },
  ],
  pku: [
    { code: 'aspartame', tags: ['aspartame'], source: 'MedlinePlus', rulesOut: true },
    { code: 'protein', nutrient: 'proteinG', from: 3, source: 'MedlinePlus' },
  ],
  g6pd: [{ code: 'favaBean', tags: ['favaBean'], source: 'NIH', rulesOut: true }],
  haemochromatosis: [
    { code: 'rawFood', tags: ['rawShellfish'], source: 'NIH', rulesOut: true },
    { code: 'organIron', tags: ['organMeat'], source: 'NIH', rulesOut: true },
    alcohol('alcoholLiver', 'NIH'),
    { code: 'iron', nutrient: 'ironMg', from: 6, source: 'NIH' },
  ],
};
