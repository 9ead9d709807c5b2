const PLAN_REQUEST = {
  date: '2027-03-01',
  language: 'en',
  targets: { kcal: 2000, proteinG: 110, carbsG: 240, fatG: 67 },
  profile: {},
};

/** Calls a running server. Each call resolves to `{ status, headers, body }`. */
export function apiCaller(url) {
  async function send(path, request) {
    const response = await fetch(new URL(path, url), request);
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status, headers, body };
  }

  function post(path, body, { headers, signal } = {}) {
    return send(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      signal,
    });
  }

  return {
    url,
    send,
    post,
    analyze: (fields, options) =>
      post('/analyze', { mode: 'text', text: 'banana', language: 'en', ...fields }, options),
    plan: (fields, options) => post('/plan', { ...PLAN_REQUEST, ...fields }, options),
    planMeal: (fields, options) =>
      post('/plan/meal', { ...PLAN_REQUEST, slot: 'lunch', ...fields }, options),
    revoke: ({ shareCode, revokeToken }) =>
      send(`/shares/${shareCode}`, {
        method: 'DELETE',
        headers: { authorization: `Bearer ${revokeToken}` },
      }),
  };
}
