import { VITAMINS_AND_MINERALS } from './nutrients.js';

// Dietary Reference Intakes (RDA, or AI where there is none) of the US National Academies.
// The columns are the ages 9–13, 14–18, 19–30, 31–50, 51–70 and over 70.
const LAST_AGE_OF_COLUMN = [13, 18, 30, 50, 70, Infinity];

const MALE = {
  vitaminAMcg: [600, 900, 900, 900, 900, 900],
  vitaminCMg: [45, 75, 90, 90, 90, 90],
  vitaminDMcg: [15, 15, 15, 15, 15, 20],
  vitaminEMg: [11, 15, 15, 15, 15, 15],
  vitaminKMcg: [60, 75, 120, 120, 120, 120],
  vitaminB1Mg: [0.9, 1.2, 1.2, 1.2, 1.2, 1.2],
  vitaminB2Mg: [0.9, 1.3, 1.3, 1.3, 1.3, 1.3],
  vitaminB3Mg: [12, 16, 16, 16, 16, 16],
  vitaminB5Mg: [4, 5, 5, 5, 5, 5],
  vitaminB6Mg: [1, 1.3, 1.3, 1.3, 1.7, 1.7],
  vitaminB12Mcg: [1.8, 2.4, 2.4, 2.4, 2.4, 2.4],
  folateMcg: [300, 400, 400, 400, 400, 400],
  cholineMg: [375, 550, 550, 550, 550, 550],
  calciumMg: [1300, 1300, 1000, 1000, 1000, 1200],
  ironMg: [8, 11, 8, 8, 8, 8],
  magnesiumMg: [240, 410, 400, 420, 420, 420],
  phosphorusMg: [1250, 1250, 700, 700, 700, 700],
  potassiumMg: [2500, 3000, 3400, 3400, 3400, 3400],
  zincMg: [8, 11, 11, 11, 11, 11],
  copperMg: [0.7, 0.89, 0.9, 0.9, 0.9, 0.9],
  manganeseMg: [1.9, 2.2, 2.3, 2.3, 2.3, 2.3],
  seleniumMcg: [40, 55, 55, 55, 55, 55],
};

const FEMALE = {
  vitaminAMcg: [600, 700, 700, 700, 700, 700],
  vitaminCMg: [45, 65, 75, 75, 75, 75],
  vitaminDMcg: [15, 15, 15, 15, 15, 20],
  vitaminEMg: [11, 15, 15, 15, 15, 15],
  vitaminKMcg: [60, 75, 90, 90, 90, 90],
  vitaminB1Mg: [0.9, 1, 1.1, 1.1, 1.1, 1.1],
  vitaminB2Mg: [0.9, 1, 1.1, 1.1, 1.1, 1.1],
  vitaminB3Mg: [12, 14, 14, 14, 14, 14],
  vitaminB5Mg: [4, 5, 5, 5, 5, 5],
  vitaminB6Mg: [1, 1.2, 1.3, 1.3, 1.5, 1.5],
  vitaminB12Mcg: [1.8, 2.4, 2.4, 2.4, 2.4, 2.4],
  folateMcg: [300, 400, 400, 400, 400, 400],
  cholineMg: [375, 400, 425, 425, 425, 425],
  calciumMg: [1300, 1300, 1000, 1000, 1200, 1200],
  ironMg: [8, 15, 18, 18, 8, 8],
  magnesiumMg: [240, 360, 310, 320, 320, 320],
  phosphorusMg: [1250, 1250, 700, 700, 700, 700],
  potassiumMg: [2300, 2300, 2600, 2600, 2600, 2600],
  zincMg: [8, 9, 8, 8, 8, 8],
  copperMg: [0.7, 0.89, 0.9, 0.9, 0.9, 0.9],
  manganeseMg: [1.6, 1.6, 1.8, 1.8, 1.8, 1.8],
  seleniumMcg: [40, 55, 55, 55, 55, 55],
};

// Published for the ages 14 to 50. The other columns repeat the nearest.
const PREGNANT = {
  vitaminAMcg: [750, 750, 770, 770, 770, 770],
  vitaminCMg: [80, 80, 85, 85, 85, 85],
  vitaminDMcg: [15, 15, 15, 15, 15, 15],
  vitaminEMg: [15, 15, 15, 15, 15, 15],
  vitaminKMcg: [75, 75, 90, 90, 90, 90],
  vitaminB1Mg: [1.4, 1.4, 1.4, 1.4, 1.4, 1.4],
  vitaminB2Mg: [1.4, 1.4, 1.4, 1.4, 1.4, 1.4],
  vitaminB3Mg: [18, 18, 18, 18, 18, 18],
  vitaminB5Mg: [6, 6, 6, 6, 6, 6],
  vitaminB6Mg: [1.9, 1.9, 1.9, 1.9, 1.9, 1.9],
  vitaminB12Mcg: [2.6, 2.6, 2.6, 2.6, 2.6, 2.6],
  folateMcg: [600, 600, 600, 600, 600, 600],
  cholineMg: [450, 450, 450, 450, 450, 450],
  calciumMg: [1300, 1300, 1000, 1000, 1000, 1000],
  ironMg: [27, 27, 27, 27, 27, 27],
  magnesiumMg: [400, 400, 350, 360, 360, 360],
  phosphorusMg: [1250, 1250, 700, 700, 700, 700],
  potassiumMg: [2600, 2600, 2900, 2900, 2900, 2900],
  zincMg: [12, 12, 11, 11, 11, 11],
  copperMg: [1, 1, 1, 1, 1, 1],
  manganeseMg: [2, 2, 2, 2, 2, 2],
  seleniumMcg: [60, 60, 60, 60, 60, 60],
};

/** Daily vitamin and mineral targets. With the sex unspecified, the higher of the two applies. */
export function referenceIntakes({ sex, age, isPregnant }) {
  const column = LAST_AGE_OF_COLUMN.findIndex((lastAge) => age <= lastAge);

  function intakeOf(key) {
    if (isPregnant) return PREGNANT[key][column];
    if (sex === 'female') return FEMALE[key][column];
    if (sex === 'male') return MALE[key][column];
    return Math.max(FEMALE[key][column], MALE[key][column]);
  }

  return Object.fromEntries(VITAMINS_AND_MINERALS.map((key) => [key, intakeOf(key)]));
}
