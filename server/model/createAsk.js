import { ApiError } from '../ApiError.js';

const ISSUES_TOLD = 3;

/** Zod's messages name the field and the rule, never the value. */
function describe(issues) {
  return issues
    .slice(0, ISSUES_TOLD)
    .map(({ path, message }) => `${path.join('.') || 'reply'}: ${message}.`)
    .join(' ');
}

/**
 * Makes `ask(question, input, signal)`, the only way to the model. It resolves to a reply that has
 * passed the question's schema. A garbled or impossible reply is asked for once more.
 */
export function createAsk({ model, budget, log }) {
  async function askOnce(question, input, { signal, fault }) {
    signal.throwIfAborted();
    budget.spend();
    try {
      const reply = await model.ask(question, input, { signal, fault });
      const { data, error } = question.schema.safeParse(reply);
      if (error) throw new ApiError('unreadableReply', { detail: describe(error.issues) });
      return data;
    } catch (error) {
      if (error.detail) log.warn({ question: question.name }, error.detail);
      throw error;
    }
  }

  return async function ask(question, input, signal) {
    try {
      return await askOnce(question, input, { signal });
    } catch (error) {
      if (error.code !== 'unreadableReply') throw error;
      return askOnce(question, input, { signal, fault: error.detail });
    }
  };
}
