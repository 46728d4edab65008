const STYLE = `
  :root { color-scheme: light dark; --accent: light-dark(#6447cb, #b9a6ff); --canvas: light-dark(#fff, #171719) }
  body { font: 1rem/1.5 system-ui; max-width: 26rem; margin: 3rem auto; padding: 0 1rem; background: var(--canvas); overflow-wrap: anywhere }
  header, a { color: var(--accent); font-weight: 600 }
  h1 { font-size: 1.75rem; line-height: 1.25; margin: .5rem 0 }
  h2 { font-size: 1.125rem; margin: 1.5rem 0 0 }
  ul { padding-left: 1.25rem }
  label { font-weight: 500 }
  input, button { box-sizing: border-box; width: 100%; min-height: 3rem; margin: .4rem 0; padding: 0 .9rem; border-radius: .75rem; font: inherit }
  input { border: 1px solid #888 }
  button { border: 0; background: var(--accent); color: var(--canvas); font-weight: 600; cursor: pointer }
  [role=alert] { margin: 0 0 .4rem; color: light-dark(#b91c28, #ff8f8f) }`

/** A whole page in the app's look. Both arguments are HTML. */
export const page = (title: string, content: string) => `<!doctype html>
<html lang="en-AU"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title} · Halfpast</title><style>${STYLE}</style>
<header>Halfpast</header><main><h1>${title}</h1>${content}</main></html>`

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
}
