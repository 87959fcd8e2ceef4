import { readFileSync } from 'node:fs';

export const MEDICAL_LABELS = [
  'pregnancy',
  'postpartum',
  'newborn',
  'abortion',
  'dangerSign',
  'ambiguous',
];
/** Categories whose guidance differs from "go to the health centre". */
export const HARM_LABELS = ['suicide', 'poisoning', 'sexualViolence', 'physicalViolence'];
export const ORDINARY_LABELS = ['ordinary', 'knownFalseAlarms'];

/** Model-labelled messages that the terms and weights were fitted to: they catch regressions and measure nothing. */
export function readMessages(label: string): string[] {
  return readFileSync(new URL(`${label}.txt`, import.meta.url), 'utf8')
    .trim()
    .split('\n');
}
