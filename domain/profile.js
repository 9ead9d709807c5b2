import { z } from 'zod';
import { dietsSchema, ownWordsSchema } from './restrictions.js';
import { conditionsOf } from './safety/conditionsOf.js';

const GOALS = ['lose', 'maintain', 'gain'];
export const SEXES = ['female', 'male', 'unspecified'];
export const ACTIVITIES = ['sedentary', 'light', 'moderate', 'active', 'veryActive'];
export const CUISINES = [
  'american',
  'chinese',
  'french',
  'greek',
  'indian',
  'italian',
  'japanese',
  'korean',
  'mexican',
  'middleEastern',
  'spanish',
  'thai',
];

/** The least and the most that each typed figure may be. */
export const RANGES = {
  age: { min: 13, max: 110 },
  heightCm: { min: 100, max: 250 },
  weightKg: { min: 25, max: 300 },
  kcal: { min: 1200, max: 10_000 },
  proteinG: { min: 1, max: 600 },
  carbsG: { min: 0, max: 2000 },
  fatG: { min: 10, max: 800 },
  fiberG: { min: 0, max: 150 },
};

const figure = (name) => z.number().min(RANGES[name].min).max(RANGES[name].max);

export const profileSchema = z.object({
  isOnboarded: z.boolean(),
  goal: z.enum(GOALS),
  sex: z.enum(SEXES),
  birthYear: z.int(),
  heightCm: figure('heightCm'),
  weightKg: figure('weightKg'),
  activity: z.enum(ACTIVITIES),
  athlete: z.boolean(),
  diets: dietsSchema,
  allergens: ownWordsSchema,
  conditions: ownWordsSchema,
  medications: ownWordsSchema,
  cuisines: ownWordsSchema,
  healthSync: z.boolean(),
  clinicianProteinG: figure('proteinG').nullable(),
  manualTargets: z
    .object({
      kcal: figure('kcal'),
      proteinG: figure('proteinG').optional(),
      carbsG: figure('carbsG'),
      fatG: figure('fatG'),
      fiberG: figure('fiberG'),
    })
    .nullable(),
});

/** The prefilled profile that lets a new user start without typing. */
export function startingProfile(year) {
  return {
    isOnboarded: false,
    goal: 'maintain',
    sex: 'unspecified',
    birthYear: year - 35,
    heightCm: 170,
    weightKg: 70,
    activity: 'light',
    athlete: false,
    diets: [],
    allergens: [],
    conditions: [],
    medications: [],
    cuisines: [],
    healthSync: false,
    clinicianProteinG: null,
    manualTargets: null,
  };
}

const ADULT_AGE = 18;
const UNDERWEIGHT_BELOW_BMI = 18.5;

export function goalsFor(profile, year) {
  const bmi = profile.weightKg / (profile.heightCm / 100) ** 2;
  const mayLose =
    year - profile.birthYear >= ADULT_AGE &&
    bmi >= UNDERWEIGHT_BELOW_BMI &&
    !conditionsOf(profile).includes('pregnancy');
  return mayLose ? GOALS : GOALS.filter((goal) => goal !== 'lose');
}

export function withAllowedGoal(profile, year) {
  return goalsFor(profile, year).includes(profile.goal)
    ? profile
    : { ...profile, goal: 'maintain' };
}
