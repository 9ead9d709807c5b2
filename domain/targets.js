import { amountOf, KCAL_PER_GRAM } from './nutrients.js';
import { RANGES } from './profile.js';
import { referenceIntakes } from './referenceIntakes.js';
import { conditionsOf } from './safety/conditionsOf.js';
import { restrictedNutrients } from './safety/restrictedNutrients.js';

const SEX_KCAL = { male: 5, female: -161, unspecified: -78 };
const ACTIVITY_FACTOR = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  veryActive: 1.9,
};
const GOAL_KCAL = { lose: -500, maintain: 0, gain: 300 };
const PROTEIN_G_PER_KG = { standard: 1.6, athlete: 2, modest: 0.6 };
const SHARE_OF_ENERGY = { fat: 0.3, saturatedFat: 0.1, sugar: 0.18 };
const FIBER_G_PER_1000_KCAL = 14;
const SODIUM_LIMIT_MG = 2300;
const CHOLESTEROL_LIMIT_MG = 300;

/** With kidney disease or PKU the formula's protein is harmful, so a clinician sets it. */
export function isProteinRestricted(profile) {
  return restrictedNutrients(profile).includes('proteinG');
}

/** The protein that a day is built around. It is modest until a clinician's figure is known. */
export function dailyProteinG(profile) {
  if (isProteinRestricted(profile)) {
    return profile.clinicianProteinG ?? profile.weightKg * PROTEIN_G_PER_KG.modest;
  }
  return (
    profile.weightKg * (profile.athlete ? PROTEIN_G_PER_KG.athlete : PROTEIN_G_PER_KG.standard)
  );
}

function dailyKcal({ weightKg, heightCm, sex, activity, goal }, age) {
  const mifflinStJeor = 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_KCAL[sex];
  const kcal = mifflinStJeor * ACTIVITY_FACTOR[activity] + GOAL_KCAL[goal];
  return Math.max(RANGES.kcal.min, Math.round(kcal));
}

export function splitEnergy(kcal, proteinG) {
  const fatKcal = kcal * SHARE_OF_ENERGY.fat;
  const carbsKcal = Math.max(0, kcal - fatKcal - proteinG * KCAL_PER_GRAM.proteinG);
  return {
    kcal,
    proteinG,
    carbsG: carbsKcal / KCAL_PER_GRAM.carbsG,
    fatG: fatKcal / KCAL_PER_GRAM.fatG,
    fiberG: (kcal / 1000) * FIBER_G_PER_1000_KCAL,
  };
}

/** `proteinG` is null while the user needs a clinician's figure and has not given one. */
export function targetsFor(profile, year) {
  const age = year - profile.birthYear;
  const isPregnant = conditionsOf(profile).includes('pregnancy');
  const main = {
    ...splitEnergy(dailyKcal(profile, age), dailyProteinG(profile)),
    ...profile.manualTargets,
  };
  return {
    ...main,
    proteinG: isProteinRestricted(profile) ? profile.clinicianProteinG : main.proteinG,
    micro: {
      ...referenceIntakes({ sex: profile.sex, age, isPregnant }),
      sodiumMg: SODIUM_LIMIT_MG,
      cholesterolMg: CHOLESTEROL_LIMIT_MG,
      saturatedFatG: (main.kcal * SHARE_OF_ENERGY.saturatedFat) / KCAL_PER_GRAM.fatG,
      sugarG: (main.kcal * SHARE_OF_ENERGY.sugar) / KCAL_PER_GRAM.carbsG,
    },
    manual: profile.manualTargets !== null,
  };
}

/** How much of the day's target these nutrients give, or null where there is no target. */
export function shareOfTarget(nutrients, targets, key) {
  const target = targets[key] ?? targets.micro[key];
  return target ? amountOf(nutrients, key) / target : null;
}
