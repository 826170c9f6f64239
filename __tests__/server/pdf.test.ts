import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Block } from '../../server/files/pdf/blocks';
import { unprintableIn } from '../../server/files/pdf/fonts';
import { renderPdf } from '../../server/files/pdf/renderPdf';
import { pdfPages, pdfText, rightmostEdge } from '../support/pdf';

const render = (...blocks: Block[]) =>
  renderPdf({ title: 'Sample', createdAt: '2027-03-08T12:00:00.000Z', blocks });

test('names in Latin, Greek and Cyrillic read back exactly, in both weights', async () => {
  const names = "Łucja Nguyễn, Çağrı Işık, Ødegård O'Neil, Σοφία Παππά, Юлия Щербак (office) \\";
  expect(await unprintableIn(names.normalize('NFD'))).toEqual([]);
  const text = await pdfText(await render({ heading: names }, { text: names.normalize('NFD') }));
  expect(text).toContain(`${names} ${names}`);
  expect(text).not.toContain('Unicode number');
});

test('a character that the fonts lack is printed as its code, and explained', async () => {
  expect(await unprintableIn('Li 李李 😀')).toEqual(['李', '😀']);
  const text = await pdfText(await render({ text: 'Dr 李\treads 40\r\nstudies 𠮷 ש' }));
  expect(text).toContain('Dr [U+674E] reads 40 studies [U+20BB7] [U+05E9]');
  expect(text).toContain('Unicode number');
});

test('mathematical signs, arrows and ticks print as they were written, wherever text goes', async () => {
  const signs = 'STAT ≤ 30 min, ≥ 40 ≈ 8 ± 1 ≠ √2 ∞ → ← ↔ ⇒ ➔ ✓ ✔ ✗ ☑ ☐ ✅ ❌ ⚠ ① Ⅲ ▪ 😀.';
  const text = await pdfText(
    await render(
      { heading: signs },
      { text: signs.replace('✔', '✔\ufe0f') },
      { facts: [['Terms', signs]] },
      { table: { columns: [{ title: 'Work', align: 'right' }], rows: [[signs]] } },
    ),
  );
  expect(text.split(signs)).toHaveLength(5);
  expect(text).not.toContain('Unicode number');
});

test('no line of mixed fonts or unbroken letters passes the margin, and none is lost', async () => {
  const texts = ['reads ≤ 30 ✅ → '.repeat(400), '⟹W'.repeat(300)];
  const bytes = await render(...texts.map((text) => ({ text })));
  expect(await rightmostEdge(bytes)).toBeLessThanOrEqual(612 - 54 + 1);
  const printed = await pdfText(bytes);
  expect([printed.match(/≤/g)!.length, printed.match(/⟹/g)!.length]).toEqual([400, 300]);
});

test('a table runs over pages with its header on each, and loses no row', async () => {
  const rows = Array.from({ length: 80 }, (_, index) => [`Row ${index}.`, '$1.00']);
  const columns = [{ title: 'Work' }, { title: 'Amount', width: 80, align: 'right' as const }];
  const pages = await pdfPages(
    await render({ table: { columns, rows, totals: [['Total', '$80.00']] } }),
  );
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, index) => {
    expect(page).toContain('Work Amount');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  expect(pages.join(' ').match(/Row \d+\./g)).toEqual(rows.map(([label]) => label));
  expect(pages.at(-1)).toContain('Total $80.00');
});

test('the same content gives the same bytes', async () => {
  expect(await render({ text: 'Łucja' })).toEqual(await render({ text: 'Łucja' }));
});

test('any text is set, and what follows it survives', async () => {
  const awkward = [
    'W'.repeat(5000),
    '李'.repeat(5000),
    `a${'\u0301'.repeat(4999)}`,
    '\n'.repeat(5000),
    'क्'.repeat(2500),
    ...fc.sample(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), 10),
    ...fc.sample(fc.stringMatching(/^[\u0300-\u036f\u0900-\u097f\u200b-\u200f ]{100}$/), 30),
  ];
  const text = await pdfText(
    await render(...awkward.map((each) => ({ text: each })), { text: 'The end.' }),
  );
  expect(text.match(/W/g)!.length).toBeGreaterThanOrEqual(5000);
  expect(text).toContain('The end.');
});
