// Any other failure, such as the deadline or the daily limit, ends the whole request.
const FAILURES_OF_ONE_FOOD = ['noFood', 'unreadableReply', 'busy'];

/** Splits foods into the `found`, each with its `facts`, and the `missed`, each with its `error`. */
export async function lookUpFoods(foods, { factsFor, signal }) {
  const lookedUp = await Promise.all(
    foods.map(async (food) => {
      try {
        return { ...food, facts: await factsFor(food.generic, signal) };
      } catch (error) {
        if (!FAILURES_OF_ONE_FOOD.includes(error.code)) throw error;
        return { ...food, error };
      }
    }),
  );
  return {
    found: lookedUp.filter((food) => food.facts),
    missed: lookedUp.filter((food) => food.error),
  };
}
