import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export type Violation = { file: string; id: string; rule: string; message: string };

/** Maps a rule's name to a check, which returns a message for each failure or a falsy value. */
export type Rules<Subject> = Record<
  string,
  (subject: Subject) => string | string[] | false | undefined
>;

export function applyRules<Subject>(
  rules: Rules<Subject>,
  subject: Subject,
  location: Pick<Violation, 'file' | 'id'>,
): Violation[] {
  return Object.entries(rules).flatMap(([rule, checkRule]) =>
    [checkRule(subject) || []].flat().map((message) => ({ ...location, rule, message })),
  );
}

/** Returns paths with forward slashes, from the project root. */
export function listJsonFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.json'))
    .map((name) => `${directory}/${name.replaceAll(path.sep, '/')}`)
    .sort();
}

export function readJsonFile(file: string): unknown {
  return JSON.parse(readFileSync(file, 'utf8'));
}

/** Reads a file that holds an array. An entry that fails `schema` becomes a violation. */
export function readEntries<Entry>(file: string, schema: z.ZodType<Entry>, idField = 'id') {
  const entries: Entry[] = [];
  const violations: Violation[] = [];
  for (const value of z.array(z.record(z.string(), z.unknown())).parse(readJsonFile(file))) {
    const result = schema.safeParse(value);
    if (result.success) entries.push(result.data);
    else
      violations.push({
        file,
        id: String(value[idField]),
        rule: 'schema',
        message: z.prettifyError(result.error),
      });
  }
  return { entries, violations };
}

/** Applies `readEntries` to each JSON file below `directory`. */
export function readEntryFiles<Entry>(
  directory: string,
  schema: z.ZodType<Entry>,
  idField?: string,
) {
  return listJsonFiles(directory).map((file) => ({ file, ...readEntries(file, schema, idField) }));
}

export function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

export function checkUnique(name: string, values: readonly string[]): string[] {
  return findDuplicates(values).map((value) => `${name} "${value}" is repeated`);
}

export function checkRange(name: string, value: number, min: number, max: number): string | false {
  return (
    (value < min || value > max) &&
    `${name} is ${Number(value.toFixed(1))}, expected ${min} to ${max}`
  );
}
