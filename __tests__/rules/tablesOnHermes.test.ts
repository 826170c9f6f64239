import { expect, test } from 'vitest';
import { hasHermes, onNodeAndHermes } from '../support/onHermes';
import { rotaCases, worklistCases } from '../support/tableCases';
import { caseRows, savedAs } from '../support/tableFiles';

const files: { isRota: boolean; bytes: number[] }[] = [];
const expected: unknown[] = [];
for (const [name, lines] of Object.entries({ ...rotaCases, ...worklistCases })) {
  const isRota = name in rotaCases;
  for (const form of ['CSV', 'UTF-16', 'XLSX']) {
    files.push({
      isRota,
      bytes: [...(await savedAs[form]!(caseRows(`${isRota ? 'rotas' : 'worklists'}/${name}`)))],
    });
    expected.push(lines);
  }
}
const run = onNodeAndHermes('__tests__/support/hermesReaders.ts', files);

test.skipIf(!hasHermes).each(['America/Los_Angeles', 'Pacific/Guam'])(
  'every rota and worklist gives its result on Hermes, in %s',
  (zone) => {
    expect(run(zone)).toEqual({ onNode: expected, onHermes: expected });
  },
);
