import { projectSchema } from '../models/projectSchema.js';
import { parseTextFile, rejectFile } from './textFile.js';

const isObject = (value) => typeof value === 'object' && value !== null;

/** Returns the path of each key of `input`, at any depth, that parsing removed from `output`. */
function findUnknownPaths(input, output, parentPath) {
  if (!isObject(input) || !isObject(output)) return [];
  return Object.keys(input).flatMap((key) => {
    const path = [...parentPath, key];
    return Object.hasOwn(output, key) ? findUnknownPaths(input[key], output[key], path) : [path];
  });
}

/** Parses each field separately, so that an invalid field does not hide an unknown key in another. */
function findUnknownKeyIssues(input) {
  const { shape } = projectSchema.in;
  return Object.entries(input)
    .flatMap(([key, value]) =>
      Object.hasOwn(shape, key) ? findUnknownPaths(value, shape[key].safeParse(value).data, [key]) : [[key]],
    )
    .map((path) => ({ path, message: 'Unknown field. Check its spelling and letter case.' }));
}

function parseProjectText(text) {
  let input;
  try {
    input = JSON.parse(text);
  } catch (error) {
    const [, position] = /at position (\d+)/.exec(error.message) ?? [];
    const line = position ? text.slice(0, Number(position)).split('\n').length : null;
    return rejectFile(`Invalid JSON: ${error.message.replace(/\s+/g, ' ')}`, line);
  }
  if (!isObject(input) || Array.isArray(input)) return rejectFile('The file must contain one JSON object.');
  const { data, error } = projectSchema.safeParse(input, { reportInput: true });
  const schemaIssues = (error?.issues ?? []).map((issue) =>
    issue.input === undefined ? { ...issue, message: 'This field is required.' } : issue,
  );
  const problems = [...findUnknownKeyIssues(input), ...schemaIssues].map(({ path, message }) => ({
    row: null,
    message: `${path.join('.')}: ${message}`,
  }));
  return { records: problems.length > 0 ? [] : [data], problems };
}

/** Parses project.json into `{project, problems}`; `project` is null if there is any problem. */
export function parseProjectFile(bytes) {
  const { records, problems } = parseTextFile(bytes, parseProjectText);
  return { project: records[0] ?? null, problems };
}
