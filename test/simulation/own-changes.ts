/**
 * Shows the witness what the app writes by itself as it fetches: notices, and whatever it puts right
 * in the transaction that clears its doubts. Any other version must be one that a user saved.
 */
export function watchingOwnChanges(sqlite, phone) {
  let written = [];
  let puttingRight = false;

  async function note(table, json) {
    const from = table === 'transactions' ? 'records' : 'farm_rows';
    for (const after of JSON.parse(json)) {
      if (table === 'revisions' || after.updatedBy !== phone.device?.writerId) continue;
      const [held] = await sqlite.all(
        `SELECT body FROM ${from} JOIN farm_copies USING (copy) WHERE live AND id = ?`,
        [after.id],
      );
      written.push({ table, before: held && JSON.parse(held.body), after });
    }
  }

  return {
    ...sqlite,
    async run(sql, params = []) {
      if (sql.startsWith('REPLACE INTO records')) await note('transactions', params[1]);
      if (sql.startsWith('REPLACE INTO farm_rows')) await note(params[1], params[2]);
      puttingRight ||= sql.startsWith('DELETE FROM settings') && params[0].endsWith('/inDoubt');
      return sqlite.run(sql, params);
    },
    async exec(script) {
      await sqlite.exec(script);
      for (const { table, before, after } of script === 'COMMIT' ? written : []) {
        if (puttingRight || table === 'notices')
          phone.world.witness.noteOwnChange(table, before, after);
      }
      [written, puttingRight] = [[], false];
    },
  };
}
