import { strFromU8 } from 'fflate';
import { damaged } from './Refusal';

export interface ZipEntry {
  packed: Uint8Array;
  isDeflated: boolean;
  /** As the archive claims it. */
  size: number;
}

const signatures = { entry: 0x02014b50, end: 0x06054b50, zip64Locator: 0x07064b50 };
const seeZip64 = 0xffffffff;

/**
 * An archive's directory, by lower-case path, with nothing unpacked. fflate either unpacks an entry
 * whole, or streams by searching for signatures, which packed data can contain by chance.
 */
export function zipEntries(bytes: Uint8Array): Map<string, ZipEntry> {
  function numberAt(at: number, length: number): number {
    if (at < 0 || at + length > bytes.length) throw damaged();
    return bytes.subarray(at, at + length).reduceRight((sum, byte) => sum * 256 + byte, 0);
  }

  let end = bytes.length - 22;
  while (numberAt(end, 4) !== signatures.end) {
    if (bytes.length - --end > 22 + 0xffff) throw damaged();
  }
  const isZip64 = numberAt(end - 20, 4) === signatures.zip64Locator;
  let at = isZip64 ? numberAt(numberAt(end - 12, 8) + 48, 8) : numberAt(end + 16, 4);

  const entries = new Map<string, ZipEntry>();
  while (numberAt(at, 4) === signatures.entry) {
    const nameEnd = at + 46 + numberAt(at + 28, 2);
    const extrasEnd = nameEnd + numberAt(at + 30, 2);
    let extra = nameEnd;
    while (extra < extrasEnd && numberAt(extra, 2) !== 1) extra += 4 + numberAt(extra + 2, 2);
    let wideFields = 0;
    const [size = 0, packedSize = 0, header = 0] = [24, 20, 42].map((offset) => {
      const value = numberAt(at + offset, 4);
      return value === seeZip64 ? numberAt(extra + 4 + 8 * wideFields++, 8) : value;
    });
    const start = header + 30 + numberAt(header + 26, 2) + numberAt(header + 28, 2);
    const path = strFromU8(bytes.subarray(at + 46, nameEnd), true);
    entries.set(path.replaceAll('\\', '/').toLowerCase(), {
      packed: bytes.subarray(start, start + packedSize),
      isDeflated: numberAt(at + 10, 2) !== 0,
      size,
    });
    at = extrasEnd + numberAt(at + 32, 2);
  }
  return entries;
}
