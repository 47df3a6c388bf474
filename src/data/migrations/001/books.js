export default `
CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  category TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  note TEXT NOT NULL
);
CREATE INDEX expenses_date ON expenses (date);

CREATE TABLE checklist_items (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  checked INTEGER NOT NULL,
  sort INTEGER NOT NULL
);

-- What each recent restore replaced, as the text of a backup file cut into parts.
CREATE TABLE safety_copies (id INTEGER PRIMARY KEY, at TEXT NOT NULL, circleName TEXT NOT NULL, size INTEGER NOT NULL);
CREATE TABLE safety_copy_parts (
  copyId INTEGER NOT NULL REFERENCES safety_copies ON DELETE CASCADE,
  position INTEGER NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (copyId, position)
);
`;
