import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '../ApiError.js';

// Named, so that PostgreSQL plans it once for each connection.
const READ_SHARE = {
  name: 'readShare',
  text: 'SELECT content, expires_at <= now() AS expired FROM shares WHERE code = $1',
};

const unguessable = () => randomBytes(16).toString('base64url');
const hashOf = (token) => createHash('sha256').update(token).digest();

export function createShareStore(database) {
  /** The share as the JSON text that was stored. */
  async function readJson(code) {
    const { rows } = await database.query(READ_SHARE, [code]);
    if (rows.length === 0) throw new ApiError('notFound');
    if (rows[0].expired) throw new ApiError('shareGone');
    return rows[0].content;
  }

  return {
    readJson,

    async create(share) {
      const shareCode = unguessable();
      const revokeToken = unguessable();
      const { rows } = await database.query(
        `INSERT INTO shares (code, content, revoke_token_hash, expires_at)
         VALUES ($1, $2, $3, now() + interval '30 days') RETURNING expires_at`,
        [shareCode, JSON.stringify(share), hashOf(revokeToken)],
      );
      return { shareCode, expiresAt: rows[0].expires_at.toISOString(), revokeToken };
    },

    async revoke(code, revokeToken) {
      const { rowCount } = await database.query(
        'DELETE FROM shares WHERE code = $1 AND revoke_token_hash = $2',
        [code, hashOf(revokeToken)],
      );
      if (rowCount > 0) return;
      // Either the share is gone, and reading it says so, or the token is wrong.
      await readJson(code);
      throw new ApiError('forbidden');
    },

    async eraseExpired() {
      await database.query('DELETE FROM shares WHERE expires_at <= now()');
    },
  };
}
