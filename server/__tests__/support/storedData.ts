import { dependencies, queryRows } from './testServer';

export async function readRow(table, id) {
  const [row] = await queryRows(`SELECT * FROM ${table} WHERE id = $1`, [id]);
  return row;
}

export async function listMediaKeys() {
  const keys = [];
  for await (const { key } of dependencies.mediaStorage.listFiles()) {
    keys.push(key);
  }
  return keys.sort();
}

export async function countRows(table) {
  return (await queryRows(`SELECT FROM ${table}`)).length;
}
