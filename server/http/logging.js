// A body holds a meal and a profile, a URL a share code or a dish, and an address a person.
// None of them may reach the log.

export async function logResponse(request, reply) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      ms: Number(reply.elapsedTime.toFixed(1)),
    },
    'Answered',
  );
}

/** An error's kind and place. Its message is left out, since it may quote a user's text. */
export function errorForLog({ name, code, message, stack = '' }) {
  const lines = stack.replace(message, '').split('\n');
  return { name, code, frames: lines.slice(1).map((line) => line.trim()) };
}
