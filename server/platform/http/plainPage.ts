import escape from 'escape-html';
import type { FastifyReply } from 'fastify';
import { productName } from '@/helpers/format/labels';

const style = `
:root{color-scheme:light dark;--canvas:#F5F7FA;--surface:#FFF;--line:#DFE5EC;--text:#0E1B2A;--muted:#55657A;--accent:#0B6B6B;--on:#FFF;--tint:#E3F3F1}
@media(prefers-color-scheme:dark){:root{--canvas:#0B1219;--surface:#141E29;--line:#263444;--text:#E8EEF5;--muted:#9AABBF;--accent:#4FD1C0;--on:#06211E;--tint:#12332F}}
body{margin:0;background:var(--canvas);color:var(--text);font:15px/1.5 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
main{max-width:640px;margin:auto;padding:32px 16px;display:grid;gap:12px}
h1{margin:0;font-size:26px;line-height:1.25}p{margin:0}small,.muted{color:var(--muted)}small{font-size:13px}
.brand{color:var(--accent);font-weight:600}
.pay,ul{margin:0;padding:16px;border-radius:16px}.pay{background:var(--tint)}.pay strong{font-size:28px}
ul{display:grid;gap:12px;list-style:none;background:var(--surface);border:1px solid var(--line)}
a{color:var(--accent)}.button{padding:13px;border-radius:12px;background:var(--accent);color:var(--on);font-weight:600;text-align:center;text-decoration:none}
button{width:100%;border:0;font:inherit;cursor:pointer}`;

export const noIndex = '<meta name="robots" content="noindex">';

/** A page that the server writes, for people who are not signed in. `head` and `body` are HTML. */
export function plainPage(title: string, head: string, body: string): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(title)}</title>${head}<style>${style}</style></head>
<body><main><p class="brand">${productName}</p>${body}</main></body></html>`;
}

export function sendPage(reply: FastifyReply, status: number, html: string): FastifyReply {
  return reply
    .code(status)
    .header('cache-control', 'no-cache')
    .type('text/html; charset=utf-8')
    .send(html);
}
