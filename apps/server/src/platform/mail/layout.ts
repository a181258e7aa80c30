import { compact, escape } from 'es-toolkit';

/** What an e-mail says, all as plain text. */
export interface EmailContent {
  subject: string;
  paragraphs: string[];
  /** Each under a heading of its own. */
  items?: { title: string; body: string }[];
  /** Shown large, to be typed or copied. */
  code?: string;
  button?: { label: string; url: string };
  /** Small print, a paragraph each. */
  notes?: string[];
  /** Takes a POST that stops e-mails like this one, and shows a page that offers to. */
  unsubscribeUrl?: string;
  /** Where the reader chooses which e-mails they get. */
  settingsUrl?: string;
}

/** The league's own name, and its logo as a PNG. */
export interface Letterhead {
  name: string | null;
  logo?: Buffer;
}

// Attached, since mail programs hold back pictures that they would have to fetch.
const LOGO = { cid: 'logo@floodlit', filename: 'logo.png' };

// oxlint-disable-next-line js/no-restricted-syntax -- An e-mail is light, and the clients' theme is dark.
const COLORS = { page: '#f4f4f5', card: '#ffffff', text: '#0f0f13', quiet: '#52525b', lime: '#c4f135' };

// Mail programs drop style sheets, so each element carries its own style.
const STYLES = {
  page: `margin:0;padding:24px 12px;background:${COLORS.page};color:${COLORS.text};font:16px/1.5 Inter,-apple-system,Segoe UI,Roboto,Arial,sans-serif`,
  card: `max-width:440px;margin:0 auto;padding:28px 24px 16px;border-radius:16px;background:${COLORS.card};overflow-wrap:anywhere`,
  brand: `margin:0 0 24px;padding-left:10px;border-left:4px solid ${COLORS.lime};font-size:22px;line-height:1.1;font-weight:800;letter-spacing:-0.5px`,
  logo: 'display:block;margin:0 0 16px',
  byline: `margin:-20px 0 24px;padding-left:14px;color:${COLORS.quiet};font-size:14px`,
  heading: 'margin:0 0 2px;font-weight:700',
  paragraph: 'margin:0 0 16px;white-space:pre-line',
  code: `margin:0 0 16px;padding:14px;border-radius:12px;background:${COLORS.page};font-size:28px;font-weight:800;letter-spacing:4px;text-align:center`,
  button: `display:block;margin:0 0 20px;padding:14px;border-radius:12px;background:${COLORS.lime};color:${COLORS.text};font-weight:700;text-align:center;text-decoration:none`,
  note: `margin:0 0 12px;color:${COLORS.quiet};font-size:14px;white-space:pre-line`,
};

const paragraph = (style: keyof typeof STYLES) => (text: string) =>
  `<p style="${STYLES[style]}">${escape(text)}</p>`;

const inCard = (title: string, league: Letterhead, parts: (string | undefined)[]) =>
  compact([
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta name="viewport" content="width=device-width"><title>${escape(title)}</title></head>`,
    `<body style="${STYLES.page}"><div style="${STYLES.card}">`,
    league.logo && `<img src="cid:${LOGO.cid}" alt="" height="64" style="${STYLES.logo}">`,
    paragraph('brand')(league.name ?? 'Floodlit'),
    league.name && paragraph('byline')('on Floodlit'),
    ...parts,
    '</div></body></html>',
  ]).join('\n');

/** A page that an e-mail links to, in the same look. Its button posts to the page's own address. */
export const layOutPage = (
  { title, paragraphs, button }: { title: string; paragraphs: string[]; button?: string },
  leagueName: string | null,
) =>
  inCard(title, { name: leagueName }, [
    `<h1 style="margin:0 0 8px;font-size:18px">${escape(title)}</h1>`,
    ...paragraphs.map(paragraph('paragraph')),
    button &&
      `<form method="post"><button style="width:100%;border:0;font:inherit;cursor:pointer;${STYLES.button}">${escape(button)}</button></form>`,
  ]);

/** The one layout of every e-mail, as plain text and as HTML. */
export function layOut(
  name: string,
  { subject, paragraphs, items = [], code, button, notes = [], unsubscribeUrl, settingsUrl }: EmailContent,
  league: Letterhead,
) {
  const opening = [`Hello ${name},`, ...paragraphs];
  const footer = compact([
    unsubscribeUrl && { label: 'Unsubscribe from e-mails like this', url: unsubscribeUrl },
    settingsUrl && { label: 'Choose which e-mails you get', url: settingsUrl },
  ]);
  return {
    subject,
    attachments: league.logo && [{ ...LOGO, content: league.logo }],
    text: compact([
      ...opening,
      ...items.map(({ title, body }) => `${title}\n${body}`),
      code,
      button && `${button.label}:\n${button.url}`,
      ...notes,
      ...footer.map(({ label, url }) => `${label}:\n${url}`),
      league.name && `${league.name}, on Floodlit`,
    ]).join('\n\n'),
    html: inCard(subject, league, [
      ...opening.map(paragraph('paragraph')),
      ...items.flatMap(({ title, body }) => [paragraph('heading')(title), paragraph('paragraph')(body)]),
      code && paragraph('code')(code),
      button && `<a href="${escape(button.url)}" style="${STYLES.button}">${escape(button.label)}</a>`,
      ...notes.map(paragraph('note')),
      ...footer.map(
        ({ label, url }) =>
          `<p style="${STYLES.note}"><a href="${escape(url)}" style="color:inherit">${label}</a></p>`,
      ),
    ]),
    ...(unsubscribeUrl && {
      list: { unsubscribe: unsubscribeUrl },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    }),
  };
}
