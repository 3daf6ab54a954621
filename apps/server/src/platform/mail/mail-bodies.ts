import { oneLine, type Mail } from './mailer.ts';

export function textBody({ paragraphs, code, link }: Mail): string {
  const parts = [
    ...paragraphs.map(oneLine),
    code && `Code: ${oneLine(code)}`,
    link && `${oneLine(link.label)}:\n${oneLine(link.url)}`,
  ];
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}

const escaped = (text: string) => oneLine(text).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

// Mail programs drop style sheets, and many block pictures, so there are none.
const STYLES = {
  page: 'margin:0;padding:24px 16px;background:#f3f4f5',
  card: 'max-width:480px;margin:0 auto;padding:28px;border-radius:14px;background:#ffffff;color:#1e2023;font:16px/24px -apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere',
  heading: 'margin:0 0 16px;font-size:22px;line-height:28px',
  code: 'margin:20px 0;font:600 32px/40px Menlo,Consolas,monospace;letter-spacing:6px',
  button:
    'display:inline-block;padding:12px 20px;border-radius:10px;background:#ffb02e;color:#1a1200;font-weight:600;text-decoration:none',
  address: 'margin:0;font-size:13px;line-height:18px;color:#5c6068;word-break:break-all',
};

export function htmlBody({ subject, paragraphs, code, link }: Mail): string {
  const parts = [
    `<h1 style="${STYLES.heading}">${escaped(subject)}</h1>`,
    ...paragraphs.map((paragraph) => `<p>${escaped(paragraph)}</p>`),
    code && `<p style="${STYLES.code}">${escaped(code)}</p>`,
    link && `<p><a href="${escaped(link.url)}" style="${STYLES.button}">${escaped(link.label)}</a></p>`,
    link && `<p style="${STYLES.address}">Or open this address: ${escaped(link.url)}</p>`,
  ];
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escaped(subject)}</title></head>
<body style="${STYLES.page}"><div style="${STYLES.card}">
${parts.filter(Boolean).join('\n')}
</div></body>
</html>
`;
}
