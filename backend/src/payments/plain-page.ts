import type { FastifyReply } from 'fastify';

const STYLE = `body{font:17px/1.5 system-ui,sans-serif;max-width:24rem;margin:2rem auto;padding:0 1rem}h1{font-size:1.25rem}
label,input,button{display:block;width:100%;box-sizing:border-box;font:inherit}
input,button{min-height:48px;margin:.25rem 0 1rem;padding:0 .75rem}`;

/** A page for the browser sheet. Nothing that a user wrote may be in `title` or `body`. */
export function sendPlainPage(reply: FastifyReply, title: string, body: string): FastifyReply {
  // The usual policy would stop a form's redirect into the phone app.
  return reply
    .header('content-security-policy', "default-src 'none'; script-src 'self'; style-src 'unsafe-inline'")
    .type('text/html; charset=utf-8')
    .send(
      `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark"><title>${title}</title><style>${STYLE}</style><h1>${title}</h1>${body}</html>`,
    );
}
