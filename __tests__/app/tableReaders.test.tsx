import { countLine, rotaCases, rotaToday, shiftLine, worklistCases } from '../support/tableCases';
import { caseRows, savedAs } from '../support/tableFiles';

test.each(['CSV', 'UTF-16', 'XLSX'])('both readers load on demand and read %s', async (form) => {
  const { readRota } = await import('@/helpers/tables/readRota');
  const { readWorklist } = await import('@/helpers/tables/readWorklist');
  const rota = await readRota(await savedAs[form]!(caseRows('rotas/list')), rotaToday);
  const worklist = await readWorklist(await savedAs[form]!(caseRows('worklists/studies')));
  expect(rota.shifts.map(shiftLine)).toEqual(rotaCases.list);
  expect(worklist.counts.map(countLine)).toEqual(worklistCases.studies);
});
