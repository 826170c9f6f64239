import { Inflate } from 'fflate';
import { Parser } from 'saxen';
import { askForLess, megabyte, type TableLimits } from '../limits';
import { utf8Decoder } from './decoders';
import type { Pace } from './pace';
import { askForTable, damaged, Refusal } from './Refusal';
import type { ZipEntry } from './zipEntries';

/** Tags come without their namespace's prefix. */
export interface XmlListener {
  open(
    tag: string,
    attributes: () => Record<string, string>,
    decode: (text: string) => string,
  ): void;
  text?(text: string): void;
  close?(tag: string): void;
  /** Whole elements of one plain form, which are taken in their turn without the parser. */
  plain?: { pattern: RegExp; take(match: RegExpExecArray): void };
}

export type ReadPart = (path: string, listener: XmlListener) => Promise<void>;

/** Deflate packs about 1,000 to 1 at most, so no piece unpacks to much over 8 MB. */
const pieceLength = 8 * 1024;
/** Real sheets pack about 10 to 1. */
const maxPackingRatio = 200;

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Takes XML a piece at a time. */
function xmlSink(
  listener: XmlListener,
  size: number,
): (piece: Uint8Array, isLast: boolean) => void {
  const decodeUtf8 = utf8Decoder();
  const parser = new Parser();
  let taken = 0;
  let lastTagAt = 0;
  parser.on('openTag', (name, attributes, decode) => {
    lastTagAt = taken;
    listener.open(withoutPrefix(name), attributes, decode);
  });
  parser.on('text', (text, decode) => listener.text?.(decode(text)));
  parser.on('cdata', (text) => listener.text?.(text));
  parser.on('closeTag', (name) => listener.close?.(withoutPrefix(name)));
  parser.on('error', () => {
    throw damaged();
  });
  function write(text: string): void {
    const { plain } = listener;
    let from = 0;
    for (let match; plain && (match = plain.pattern.exec(text)); from = plain.pattern.lastIndex) {
      if (match.index > from) parser.write(text.slice(from, match.index));
      plain.take(match);
      lastTagAt = taken;
    }
    parser.write(text.slice(from));
  }
  return (piece, isLast) => {
    taken += piece.length;
    if (taken > size || (isLast && taken < size)) throw damaged();
    write(decodeUtf8(piece));
    // A cell holds 32,767 characters at most, and the parser keeps all since the last tag.
    if (taken - lastTagAt > megabyte) throw damaged();
    if (isLast) parser.end();
  };
}

/** Streams a workbook's XML parts, within one allowance for all that is unpacked. */
export function partReader(
  entries: Map<string, ZipEntry>,
  limits: TableLimits,
  pace: Pace,
): ReadPart {
  let allowance = limits.unpackedMegabytes * megabyte;
  return async (path, listener) => {
    const entry = entries.get(path);
    if (!entry) throw damaged();
    const { packed, isDeflated, size } = entry;
    allowance -= size;
    if (allowance < 0) {
      throw new Refusal(
        `This workbook unpacks to over ${limits.unpackedMegabytes} MB. ${askForLess}`,
      );
    }
    if (size > Math.max(10 * megabyte, packed.length * maxPackingRatio)) {
      throw new Refusal(
        `This workbook unpacks to over ${maxPackingRatio} times its size. ${askForTable}`,
      );
    }

    const take = xmlSink(listener, size);
    const stream = isDeflated ? new Inflate(take) : { push: take };
    for (let at = 0; at < packed.length; at += pieceLength) {
      const piece = packed.subarray(at, at + pieceLength);
      try {
        stream.push(piece, at + pieceLength >= packed.length);
      } catch (error) {
        // fflate numbers its errors.
        throw error instanceof Error && 'code' in error ? damaged() : error;
      }
      await pace(piece.length);
    }
  };
}
