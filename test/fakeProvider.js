import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { aJpeg } from './aJpeg.js';
import { allClearAdvice, aReading, aRecipe, someFacts } from './modelReplies.js';

/** An answer that is sent as it is, in place of a well-formed completion. */
class RawAnswer {
  constructor(send) {
    this.send = send;
  }
}

export function httpAnswer(status, body = '', headers = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return new RawAnswer((response) => response.writeHead(status, headers).end(text));
}

export function completionWith(content, choice = {}) {
  const message = { role: 'assistant', content };
  return httpAnswer(200, { choices: [{ message, finish_reason: 'stop', ...choice }] });
}

export const DROPPED_CONNECTION = new RawAnswer((response) => response.destroy());
export const NO_ANSWER = new RawAnswer(() => {});

/** Gives these answers one after another, and then the last one for ever. */
export function inTurn(...answers) {
  return () => (answers.length > 1 ? answers.shift() : answers[0]);
}

const USUAL_ANSWERS = {
  reading: aReading(),
  facts: someFacts(),
  advice: allClearAdvice,
  recipe: aRecipe(),
  image: httpAnswer(200, { data: [{ b64_json: aJpeg() }] }),
};

function questionIn(body) {
  if (!body.messages) return { question: 'image', input: body.prompt };
  const { content } = body.messages.at(-1);
  return {
    question: body.response_format.json_schema.name,
    input: JSON.parse(Array.isArray(content) ? content[0].text : content),
  };
}

/**
 * An OpenAI-compatible provider on a free local port.
 *
 * `answers` may hold `reading`, `facts`, `advice`, `recipe` and `image`. Each is a reply, a raw
 * answer from this file, or a function from the question's input to either.
 */
export async function startFakeProvider(answers = {}) {
  const calls = [];
  const arrivals = new EventEmitter();

  const server = createServer(async (request, response) => {
    const hungUp = once(response, 'close').then(() => !response.writableEnded);
    const body = await json(request).catch(() => null);
    if (body === null) return; // The caller left in the middle of its request.

    const call = { ...questionIn(body), path: request.url, headers: request.headers, body, hungUp };
    calls.push(call);
    arrivals.emit('call');

    const given = answers[call.question] ?? USUAL_ANSWERS[call.question];
    const answer = typeof given === 'function' ? await given(call.input) : given;
    (answer instanceof RawAnswer ? answer : completionWith(JSON.stringify(answer))).send(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const callsTo = (question) => calls.filter((call) => call.question === question);

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    calls,
    callsTo,

    /** Resolves to the nth call for a question, once it has arrived. */
    async waitForCall(question, nth = 1) {
      while (callsTo(question).length < nth) await once(arrivals, 'call');
      return callsTo(question)[nth - 1];
    },

    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
