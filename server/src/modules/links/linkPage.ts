import { html, raw } from 'hono/html';
import type { Config } from '../../config.ts';

interface LinkPage {
  title: string;
  message: string;
  /** The path that the app opens, such as `invite/7K3QD-M9XWA`. */
  linkPath: string;
  code?: string;
}

type Html = ReturnType<typeof html>;

const STYLE_SHEET = `
:root { color-scheme: light dark; --surface: #FFFFFF; --text: #111827; --secondary: #4B5563;
  --inset: #F3F4F6; --primary: #15803D; --tint: #DCFCE7; --on-primary: #FFFFFF; }
@media (prefers-color-scheme: dark) {
  :root { --surface: #1F1F23; --text: #FFFFFF; --secondary: #D4D4D8;
    --inset: #2D2D30; --primary: #4ADE80; --tint: #14351F; --on-primary: #052E16; }
}
* { box-sizing: border-box; margin: 0; }
body { display: grid; place-content: center; grid-template-columns: minmax(0, 400px); gap: 20px;
  min-height: 100vh; padding: 24px 16px; font: 16px/1.45 Inter, system-ui, sans-serif;
  text-align: center; background: linear-gradient(135deg, #14532D, #15803D 62%, #16A34A); }
header { color: #FFFFFF; font-size: 26px; font-weight: 700; }
main { display: grid; gap: 14px; padding: 24px; border-radius: 24px; background: var(--surface); }
h1 { color: var(--text); font-size: 22px; line-height: 1.25; }
p { color: var(--secondary); }
code { padding: 14px 8px; border-radius: 12px; background: var(--tint); color: var(--primary);
  font-size: 26px; font-weight: 700; letter-spacing: 2px; user-select: all; }
a { padding: 14px; border-radius: 14px; background: var(--inset); color: var(--text);
  font-weight: 600; text-decoration: none; }
a.primary { background: var(--primary); color: var(--on-primary); }`;

function renderStoreLink(url: string | undefined, label: string): Html | null {
  return url ? html`<a href="${url}">${label}</a>` : null;
}

export function renderLinkPage(config: Config, { title, message, linkPath, code }: LinkPage): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Firmhand</title>
        ${raw(`<style>${STYLE_SHEET}</style>`)}
      </head>
      <body>
        <header>Firmhand</header>
        <main>
          <h1>${title}</h1>
          <p>${message}</p>
          ${code && html`<code>${code}</code>`}
          <a class="primary" href="firmhand://links/${linkPath}">Open in Firmhand</a>
          ${renderStoreLink(config.APP_STORE_URL, 'Get it on the App Store')}
          ${renderStoreLink(config.PLAY_STORE_URL, 'Get it on Google Play')}
        </main>
      </body>
    </html>`;
}
