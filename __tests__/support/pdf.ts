import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function textItemsByPage(bytes: Uint8Array) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages: any[][] = [];
  for (let number = 1; number <= pdf.numPages; number++)
    pages.push((await (await pdf.getPage(number)).getTextContent()).items);
  await pdf.destroy();
  return pages;
}

/** Each page's text as pdf.js reads it, with every run of white space as one space. */
export async function pdfPages(bytes: Uint8Array) {
  return (await textItemsByPage(bytes)).map((items) =>
    items
      .map((item) => item.str + (item.hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' '),
  );
}

/** In points from the page's left. */
export async function rightmostEdge(bytes: Uint8Array) {
  const items = (await textItemsByPage(bytes)).flat();
  return Math.max(...items.map((item) => item.transform[4] + item.width));
}

export async function pdfText(bytes: Uint8Array) {
  return (await pdfPages(bytes)).join(' ');
}
