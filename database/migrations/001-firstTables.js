export const firstTables = `
  CREATE TABLE documents (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE targets (
    since TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE analyses (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    mode TEXT NOT NULL,
    status TEXT NOT NULL,
    error TEXT,
    deleted INTEGER NOT NULL DEFAULT 0,
    photo TEXT,
    title TEXT,
    kcal REAL,
    inputText TEXT,
    searchText TEXT NOT NULL,
    result TEXT NOT NULL
  );
  -- A search reads this index alone, and so decrypts none of the large results.
  CREATE INDEX analysesByTime ON analyses (deleted, createdAt, searchText);
  CREATE INDEX pendingAnalyses ON analyses (id) WHERE status = 'pending';

  CREATE TABLE plans (
    date TEXT PRIMARY KEY,
    country TEXT,
    unfilled TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE meals (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL REFERENCES plans (date) ON DELETE CASCADE,
    portion INTEGER NOT NULL,
    photo TEXT,
    recipe TEXT NOT NULL
  );
  CREATE INDEX mealsByDate ON meals (date);

  CREATE TABLE logEntries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    slot TEXT NOT NULL,
    eatenAt TEXT NOT NULL,
    sourceType TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    title TEXT NOT NULL,
    portion INTEGER NOT NULL,
    mirrored INTEGER NOT NULL,
    nutrients TEXT NOT NULL
  );
  CREATE INDEX logEntriesByDate ON logEntries (date);
  CREATE UNIQUE INDEX oneEntryForEachMeal ON logEntries (sourceId) WHERE sourceType = 'meal';

  CREATE TABLE healthQueue (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    entryId TEXT NOT NULL UNIQUE
  );

  CREATE TABLE shares (
    shareCode TEXT PRIMARY KEY,
    revokeToken TEXT NOT NULL,
    kind TEXT NOT NULL,
    label TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    expiresAt TEXT NOT NULL
  );
`;
