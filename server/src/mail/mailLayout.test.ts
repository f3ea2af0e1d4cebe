import { expect, it } from 'vitest';
import { buildMail } from './mailLayout.ts';

const CONTENT = { to: 'ada@example.com', subject: 'Hello', paragraphs: ['One', 'Two'] };

it('escapes every value in the HTML part', () => {
  const markup = '"><script>';

  const { html } = buildMail({
    ...CONTENT,
    subject: markup,
    paragraphs: [markup],
    code: markup,
    button: { label: markup, url: markup },
    footnote: markup,
  });

  expect(html).not.toContain('<script>');
  expect(html).toContain('href="&quot;&gt;&lt;script&gt;"');
});

it('puts the code and the link into the text part', () => {
  const { text } = buildMail({
    ...CONTENT,
    code: 'ABC',
    button: { label: 'Open', url: 'https://a.example' },
  });

  expect(text).toBe('One\n\nTwo\n\nABC\n\nOpen: https://a.example');
});

it('leaves out the parts that are not given', () => {
  const { text, html } = buildMail(CONTENT);

  expect(text).toBe('One\n\nTwo');
  expect(html).not.toMatch(/undefined|<a /);
});
