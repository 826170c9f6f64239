import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const source = join(__dirname, '../../../src');

/** Each component that draws a sheet of some kind, as "JobScreen > ApplySheet". */
export function sheetsInSource() {
  const files = readdirSync(source, { recursive: true, encoding: 'utf8' });
  const found = new Set<string>();
  for (const file of files.filter((name) => /(?<!\.web)\.tsx$/.test(name))) {
    const code = readFileSync(join(source, file), 'utf8');
    let component = '';
    for (const [, declared, sheet] of code.matchAll(/function ([A-Z]\w*)|<(\w*Sheet|Modal)\s/g)) {
      if (declared) component = declared;
      // A name that the file binds itself only chooses between sheets, which are found in theirs.
      else if (!code.includes(`const ${sheet} =`)) found.add(`${component} > ${sheet}`);
    }
  }
  return [...found];
}
