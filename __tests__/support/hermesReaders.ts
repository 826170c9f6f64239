// Bundled and run on both Hermes and Node.
import './phoneGlobals';
import { readRota } from '@/helpers/tables/readRota';
import { readWorklist } from '@/helpers/tables/readWorklist';
import { countLine, rotaToday, shiftLine } from './tableCases';

declare const inputs: { isRota: boolean; bytes: number[] }[];
declare function print(line: string): void;

async function readAll() {
  for (const { isRota, bytes } of inputs) {
    const file = new Uint8Array(bytes);
    const lines = isRota
      ? (await readRota(file, rotaToday)).shifts.map(shiftLine)
      : (await readWorklist(file)).counts.map(countLine);
    print(JSON.stringify(lines));
  }
}

readAll().catch((error) => print(JSON.stringify(error.stack)));
