import { answerAdvice } from './answerAdvice.js';
import { answerFacts } from './answerFacts.js';
import { answerReading } from './answerReading.js';
import { answerRecipe } from './answerRecipe.js';

const ANSWERS = {
  reading: answerReading,
  facts: answerFacts,
  advice: answerAdvice,
  recipe: answerRecipe,
};

/** Answers the server's questions from tables, with no key. See README.md in this folder. */
export const standInModel = {
  name: 'stand-in',
  ask: async (question, input) => ANSWERS[question.name](input),
};
