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
`;
