import { escapeUTF8 } from 'entities';

function itemXml({ title, summary = '', url, publishedAt }) {
  const date = publishedAt === null ? '' : `<pubDate>${new Date(publishedAt).toUTCString()}</pubDate>`;
  return `<item><title>${escapeUTF8(title)}</title><link>${escapeUTF8(url)}</link><description>${escapeUTF8(summary)}</description>${date}</item>`;
}

export const rssDocument = ({ title, link, items }) => `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0"><channel>
<title>${escapeUTF8(title)}</title><link>${escapeUTF8(link)}</link><description>Invented stories</description>
${items.map(itemXml).join('\n')}
</channel></rss>
`;

export const storyPage = ({ title, summary = '' }) => `<!doctype html>
<meta charset="utf-8"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
<title>${escapeUTF8(title)}</title>
<body style="font: 18px/1.5 system-ui; max-width: 36em; margin: auto; padding: 16px">
<h1>${escapeUTF8(title)}</h1><p>${escapeUTF8(summary)}</p><p><small>This story is invented. 本文纯属虚构。</small></p>
`;
