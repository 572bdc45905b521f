import { shiftDay } from '@fundbook/shared';
import { setTimeout as sleep } from 'node:timers/promises';

/** `file` is bytes, a text, or its lines. */
export function fileForm(file, name = 'books.csv') {
  const form = new FormData();
  form.append('file', new Blob([Array.isArray(file) ? file.join('\n') : file]), name);
  return form;
}

export async function previewOf(person, fund, file, answers = undefined) {
  const preview = await person.ok('POST', `/funds/${fund.id}/imports`, fileForm(file));
  return answers ? person.ok('PATCH', `/imports/${preview.id}`, answers) : preview;
}

export async function whenEnded(person, { id }) {
  for (;;) {
    const now = await person.ok('GET', `/imports/${id}`);
    if (now.status !== 'running') return now;
    await sleep(50);
  }
}

export async function importFile(person, fund, file, answers = undefined) {
  const { id } = await previewOf(person, fund, file, answers);
  return whenEnded(person, await person.ok('POST', `/imports/${id}/commit`));
}

/** Each row is an expense of 1.25. */
export const longStatement = (rows) => [
  'Date,Payee,Category,Amount',
  ...Array.from(
    { length: rows },
    (_, row) => `${shiftDay('2020-01-01', row >> 6)},Shop ${row % 97},Stock,-1.25`,
  ),
];
