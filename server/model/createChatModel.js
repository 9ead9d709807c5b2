import { ApiError } from '../ApiError.js';
import { chatRequest } from './chatRequest.js';
import { parseReply } from './parseReply.js';
import { postToProvider } from './postToProvider.js';

/** Why a completion that came with a 200 holds no answer, or null if it holds one. */
function whyUnanswered(choice) {
  const finishReason = String(choice?.finish_reason);
  if (choice?.message?.refusal) return 'The reply was a refusal.';
  if (finishReason === 'length') return 'The reply was cut off at the token limit.';
  if (finishReason.startsWith('content_filter')) return 'A content filter stopped the reply.';
  if (typeof choice?.message?.content !== 'string') return 'The reply was empty.';
  return null;
}

/** Small models put their thinking, a code fence or a greeting around the JSON. */
function jsonIn(content) {
  const answer = content.replace(/^\s*<think>.*?<\/think>/s, '');
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

/** A model behind an OpenAI-compatible provider: `{ url, name, key, options }`. */
export function createChatModel(provider) {
  return {
    name: provider.name,

    async ask(question, input, { signal, fault }) {
      const request = chatRequest(provider, question, input, fault);
      const completion = await postToProvider(provider, '/chat/completions', request, signal);
      const choice = parseReply(completion)?.choices?.[0];
      const detail = whyUnanswered(choice);
      if (detail) throw new ApiError('unreadableReply', { detail });
      return parseReply(jsonIn(choice.message.content));
    },
  };
}
