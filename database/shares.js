// The shares that this phone made. `label` is a result's title or a plan's date.

export function insertShare(sql, { shareCode, revokeToken, kind, label, createdAt, expiresAt }) {
  return sql.runAsync(
    `INSERT INTO shares (shareCode, revokeToken, kind, label, createdAt, expiresAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [shareCode, revokeToken, kind, label, createdAt, expiresAt],
  );
}

export function listLiveShares(sql, now) {
  return sql.getAllAsync('SELECT * FROM shares WHERE expiresAt > ? ORDER BY createdAt DESC', [
    now.toISOString(),
  ]);
}

export function eraseShare(sql, shareCode) {
  return sql.runAsync('DELETE FROM shares WHERE shareCode = ?', [shareCode]);
}
