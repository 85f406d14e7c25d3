// Results go to standard output; the target, progress, warnings and problems go to standard error.
import { formatInteger, formatQuantity } from '../../models/labels.js';

export const formatFileProblem = ({ file, row, message }) =>
  `${file}${row ? `, row ${row}` : ''}: ${message}`;

/** Prints `problems` and their number, and sets a failing exit code. */
export function reportFileProblems(problems) {
  for (const problem of problems) console.error(formatFileProblem(problem));
  console.error(`${formatQuantity(problems.length, 'problem')} found. Nothing was changed.`);
  process.exitCode = 1;
}

/** Returns an `onProgress` callback. It rewrites one line on a terminal, and prints a line per 10% elsewhere. */
export function createProgressReporter(stream = process.stderr) {
  let previousStep = 0;
  return ({ completedCount, totalCount }) => {
    const percent = Math.floor((100 * completedCount) / totalCount);
    const step = stream.isTTY ? completedCount : Math.floor(percent / 10);
    if (step === previousStep) return;
    previousStep = step;
    const terminator = stream.isTTY && percent < 100 ? '\r' : '\n';
    stream.write(
      `Read ${formatInteger(completedCount)} of ${formatQuantity(totalCount, 'survey')} (${percent}%)${terminator}`,
    );
  };
}
