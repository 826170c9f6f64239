/** Takes a file's pieces in order. */
type Decoder = (piece: Uint8Array) => string;

export function utf8Decoder(): Decoder {
  const decoder = new TextDecoder();
  // Streaming is the slow way, and only a piece that may end within a character needs it.
  return (piece) => decoder.decode(piece, { stream: (piece[piece.length - 1] ?? 0xff) > 0x7f });
}

/** UTF-8, or the UTF-16 of Excel's "Unicode Text", which the phone's TextDecoder does not know. */
export function decoderFor([first, second]: Uint8Array): Decoder {
  const isLittleEndian = first === 0xff && second === 0xfe;
  if (!isLittleEndian && !(first === 0xfe && second === 0xff)) return utf8Decoder();
  return ({ buffer, byteOffset, length }) => {
    const view = new DataView(buffer, byteOffset, length);
    return Array.from({ length: length >> 1 }, (_, at) =>
      String.fromCharCode(view.getUint16(2 * at, isLittleEndian)),
    ).join('');
  };
}
