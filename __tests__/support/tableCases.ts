// The right results for the files in cases/rotas and cases/worklists.
import type { RotaShift, WorkCount } from '@/types/tables';

export const rotaToday = '2027-03-01';

export const shiftLine = ({ day, name, site, startTime, endTime, rateCents }: RotaShift) => [
  day,
  name,
  site,
  startTime,
  endTime,
  rateCents,
];
export const countLine = ({ day, modality, reads, statReads, wrvus }: WorkCount) => [
  day,
  modality,
  reads,
  statReads,
  wrvus,
];

export const rotaCases = {
  list: [
    ['2027-04-05', 'Day general', 'Main campus', '08:00', '16:00', 320_000],
    ['2027-04-06', 'Day general', 'Main campus', '08:00', '16:00', 320_000],
    ['2027-04-07', 'Day general', 'Main campus', '08:00', '16:00', 320_000],
    ['2027-04-10', 'Overnight', 'Remote', '21:00', '07:00', 450_000],
    ['2027-04-13', 'Mammo', 'North clinic', '08:00', '16:00', null],
  ],
  grid: [
    ['2027-04-05', 'Night', null, '21:00', '07:00', null],
    ['2027-04-06', 'Day', null, '08:00', '16:00', null],
    ['2027-04-07', 'Evening ER', null, '15:00', '23:00', null],
    ['2027-04-07', 'Night', null, '21:00', '07:00', null],
    ['2027-04-10', 'Night', null, '21:00', '07:00', null],
  ],
  export: [
    ['2027-04-06', 'Body', 'Main campus', '07:00', '15:00', null],
    ['2027-04-06', 'Body', 'Main campus', '07:00', '15:00', null],
    ['2027-04-09', 'Neuro', 'North clinic', '12:00', '00:00', null],
  ],
  weeks: [
    ['2027-04-05', 'Mammo', null, null, null, null],
    ['2027-04-06', 'Neuro', null, '07:00', '17:00', null],
    ['2027-04-14', 'Neuro', null, '07:00', '17:00', null],
  ],
};

export const worklistCases = {
  studies: [
    ['2027-04-05', 'xray', 2, null, 0.39],
    ['2027-04-05', 'ct', 1, null, 0.83],
    ['2027-04-06', 'mri', 1, null, 2.23],
    ['2027-04-06', 'pet', 1, null, 2.38],
  ],
  totals: [
    ['2027-04-05', 'xray', 47, null, null],
    ['2027-04-05', 'ct', 18, null, null],
    ['2027-04-05', 'mri', 6, null, null],
    ['2027-04-05', 'ultrasound', 12, null, null],
    ['2027-04-06', 'xray', 52, null, null],
    ['2027-04-06', 'ct', 21, null, null],
  ],
  group: [],
};
