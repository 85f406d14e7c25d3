// A column set maps each column name to a function of the context `{survey, stops, stop, observation}`.

/** Returns columns that copy the fields `names` from the record that `getSource(context)` returns. */
export const createFieldColumns = (getSource, names) =>
  Object.fromEntries(names.map((name) => [name, (context) => getSource(context)[name]]));

export function createRecord(columns, context) {
  const record = {};
  for (const name of Object.keys(columns)) record[name] = columns[name](context) ?? null;
  return record;
}
