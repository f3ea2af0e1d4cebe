import { compact, escape } from 'es-toolkit';
import type { Mail } from './mailer.ts';

/** The parts of a mail, in their order. Every value is plain text. */
interface MailContent {
  to: string;
  /** Also the heading of the HTML part. */
  subject: string;
  paragraphs: string[];
  code?: string;
  button?: { label: string; url: string };
  footnote?: string;
}

// Mail clients drop style sheets, so every style is inline.
const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F3F4F6;font-family:Inter,-apple-system,Segoe UI,Roboto,Arial,sans-serif',
  card: 'max-width:480px;margin:0 auto;border-radius:16px;overflow:hidden;background:#FFFFFF',
  brand: 'padding:20px 28px;background:#15803D;color:#FFFFFF;font-size:20px;font-weight:700',
  heading: 'margin:0 0 16px;color:#111827;font-size:22px;line-height:28px',
  paragraph: 'margin:0 0 16px;color:#4B5563;font-size:16px;line-height:24px',
  code: 'margin:0 0 16px;padding:16px;border-radius:12px;background:#DCFCE7;color:#14532D;font:700 26px Menlo,Consolas,monospace;letter-spacing:2px;text-align:center',
  button:
    'display:block;padding:14px;border-radius:14px;background:#15803D;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none',
  footnote: 'margin:20px 0 0;color:#6B7280;font-size:13px;line-height:18px',
};

function buildHtml({ subject, paragraphs, code, button, footnote }: MailContent): string {
  const blocks = compact([
    `<h1 style="${STYLES.heading}">${escape(subject)}</h1>`,
    ...paragraphs.map(paragraph => `<p style="${STYLES.paragraph}">${escape(paragraph)}</p>`),
    code && `<p style="${STYLES.code}">${escape(code)}</p>`,
    button &&
      `<a href="${escape(button.url)}" style="${STYLES.button}">${escape(button.label)}</a>`,
    footnote && `<p style="${STYLES.footnote}">${escape(footnote)}</p>`,
  ]);
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>
<body style="${STYLES.body}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${STYLES.card}">
<tr><td style="${STYLES.brand}">Firmhand</td></tr>
<tr><td style="padding:28px">${blocks.join('\n')}</td></tr>
</table>
</body>
</html>`;
}

/** Builds the text and HTML parts of a mail from the same content. */
export function buildMail(content: MailContent): Mail {
  const { to, subject, paragraphs, code, button, footnote } = content;
  const blocks = [...paragraphs, code, button && `${button.label}: ${button.url}`, footnote];
  return { to, subject, text: compact(blocks).join('\n\n'), html: buildHtml(content) };
}
