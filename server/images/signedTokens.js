import { createHmac, timingSafeEqual } from 'node:crypto';

const signatureOf = (payload, secret) =>
  createHmac('sha256', secret).update(payload).digest('base64url');

/** A URL-safe token that carries a text, so that any instance with the secret can honour it. */
export function signToken(text, secret, lifeMs) {
  const claims = JSON.stringify({ text, expiresAt: Date.now() + lifeMs });
  const payload = Buffer.from(claims).toString('base64url');
  return `${payload}.${signatureOf(payload, secret)}`;
}

/** The token's text, or null if it was not signed with this secret or has expired. */
export function textInToken(token, secret) {
  const [, payload, signature] = /^([\w-]+)\.([\w-]{43})$/.exec(token) ?? [];
  if (!payload) return null;
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(signatureOf(payload, secret)))) {
    return null;
  }
  const { text, expiresAt } = JSON.parse(Buffer.from(payload, 'base64url'));
  return Date.now() < expiresAt ? text : null;
}
