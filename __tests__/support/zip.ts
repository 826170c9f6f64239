import { crc32 } from 'node:zlib';

function littleEndian(...fields: [value: number, bytes: number][]) {
  return Buffer.concat(
    fields.map(([value, bytes]) => {
      const field = Buffer.alloc(bytes);
      field.writeUIntLE(value, 0, bytes);
      return field;
    }),
  );
}

/** A ZIP archive with its entries stored uncompressed. */
export function zipOf(entries: Record<string, string>) {
  const bodies: Buffer[] = [];
  const directory: Buffer[] = [];
  for (const [name, text] of Object.entries(entries)) {
    const size = Buffer.byteLength(text);
    const facts = littleEndian(
      [20, 2],
      [0, 6],
      [33, 2],
      [crc32(text), 4],
      [size, 4],
      [size, 4],
      [name.length, 2],
      [0, 2],
    );
    const offset = Buffer.concat(bodies).length;
    bodies.push(Buffer.concat([littleEndian([0x04034b50, 4]), facts, Buffer.from(name + text)]));
    directory.push(
      Buffer.concat([
        littleEndian([0x02014b50, 4], [20, 2]),
        facts,
        littleEndian([0, 6], [0, 4], [offset, 4]),
        Buffer.from(name),
      ]),
    );
  }
  const [body, listing] = [Buffer.concat(bodies), Buffer.concat(directory)];
  const end = littleEndian(
    [0x06054b50, 4],
    [0, 4],
    [bodies.length, 2],
    [bodies.length, 2],
    [listing.length, 4],
    [body.length, 4],
    [0, 2],
  );
  return Buffer.concat([body, listing, end]);
}

export function sampleDocx() {
  return zipOf({
    '[Content_Types].xml':
      '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>',
    'word/document.xml':
      '<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body/></w:document>',
  });
}
