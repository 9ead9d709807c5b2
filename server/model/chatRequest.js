import { strictJsonSchema } from './strictJsonSchema.js';

// Several times the longest honest reply, with room to reason. It caps what a runaway one costs.
const MAX_COMPLETION_TOKENS = 8192;

/** Some providers never show `response_format` to the model, so the schema is here too. */
function systemContent(prompt, schema, fault) {
  return [
    prompt.trim(),
    'Reply with one JSON object on one line, with no spaces between its parts, in this schema:',
    JSON.stringify(schema),
    ...(fault ? [`Your last reply could not be used. ${fault}`] : []),
  ].join('\n\n');
}

/** Whatever a user wrote reaches the model only here, inside JSON strings. */
function userContent({ image, ...fields }) {
  const text = JSON.stringify(fields);
  if (!image) return text;
  return [
    { type: 'text', text },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${image}` } },
  ];
}

/** The body of a chat completion. An option replaces a default, and a null option removes it. */
export function chatRequest({ url, name, options }, question, input, fault) {
  const schema = strictJsonSchema(question.schema);
  const fields = {
    response_format: {
      type: 'json_schema',
      json_schema: { name: question.name, strict: true, schema },
    },
    max_completion_tokens: MAX_COMPLETION_TOKENS,
    // OpenAI may keep a request unless told not to. Other providers refuse the field.
    store: new URL(url).hostname.endsWith('.openai.com') ? false : null,
    ...options,
    model: name,
    messages: [
      { role: 'system', content: systemContent(question.prompt(input), schema, fault) },
      { role: 'user', content: userContent(input) },
    ],
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}
