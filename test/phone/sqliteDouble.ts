// The part of expo-sqlite's API that the app uses, on real SQLite compiled to WebAssembly.
const databases = new Map();

function wrapDatabase(database) {
  function selectRows(source, params = []) {
    const statement = database.prepare(source, params);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params = []) => void database.run(source, params),
    getAllAsync: async (source, params) => selectRows(source, params),
    getFirstAsync: async (source, params) => selectRows(source, params)[0] ?? null,
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

export async function openDatabaseAsync(name) {
  const { Database } = await require('sql.js/dist/sql-wasm-inline.js')();
  if (!databases.has(name)) databases.set(name, wrapDatabase(new Database()));
  return databases.get(name);
}
