import {
  doubtfulTagVerdict,
  forbiddenTagVerdict,
  modelObjections,
  unreadVerdict,
  verdict,
  worstOf,
} from './verdicts.js';

// Grams of carbohydrate less fibre, in one serving. The wording of the notes repeats them.
const KETO_WARN_ABOVE = 10;
const KETO_FAIL_ABOVE = 20;

const SHELLFISH = ['crustacean', 'mollusc'];
const SLAUGHTERED = ['meat', 'gelatin', 'fish', ...SHELLFISH];

/** What each diet forbids, what it allows only from some sources, and any rule of its own. */
const DIET_RULES = {
  vegan: { forbids: [...SLAUGHTERED, 'milk', 'egg', 'honey'] },
  vegetarian: { forbids: SLAUGHTERED },
  pescatarian: { forbids: ['meat'], dependsOnOrigin: ['gelatin'] },
  keto: { forbids: [], ownRule: netCarbsVerdict },
  halal: { forbids: ['pork', 'alcohol'], dependsOnOrigin: ['meat', 'gelatin'] },
  kosher: {
    forbids: ['pork', ...SHELLFISH, 'scalelessFish'],
    dependsOnOrigin: ['meat', 'gelatin'],
    ownRule: meatWithDairyVerdict,
  },
  glutenFree: { forbids: ['gluten'] },
  dairyFree: { forbids: ['milk'] },
  jain: { forbids: [...SLAUGHTERED, 'egg', 'honey', 'rootVegetable', 'mushroom', 'alcohol'] },
  noBeef: { forbids: ['beef'], dependsOnOrigin: ['gelatin'] },
};

function netCarbsVerdict({ nutrients }) {
  if (!nutrients) return verdict('warn', 'notChecked');
  const netCarbs = nutrients.carbsG - nutrients.fiberG;
  if (netCarbs > KETO_FAIL_ABOVE) return verdict('fail', 'carbsHigh');
  if (netCarbs > KETO_WARN_ABOVE) return verdict('warn', 'carbsMedium');
  return verdict('ok', 'carbsLow');
}

function meatWithDairyVerdict({ signOf }) {
  const [meat, dairy] = [signOf(['meat']), signOf(['milk'])];
  const bothAre = (...strengths) =>
    [meat, dairy].every((sign) => strengths.includes(sign?.strength));
  if (bothAre('contains')) return verdict('fail', 'meatWithDairy', dairy.item);
  return bothAre('contains', 'mentioned') ? verdict('warn', 'mentioned', dairy.item) : undefined;
}

export function dietVerdict(diet, evidence) {
  const { forbids, dependsOnOrigin = [], ownRule } = DIET_RULES[diet];
  return worstOf([
    forbiddenTagVerdict(evidence, forbids),
    ownRule?.(evidence),
    doubtfulTagVerdict(evidence, dependsOnOrigin, 'origin'),
    ...modelObjections(evidence, [diet, ...forbids]),
    unreadVerdict(evidence),
    verdict('ok', 'notFound'),
  ]);
}
