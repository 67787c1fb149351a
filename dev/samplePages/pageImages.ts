import { SAMPLE_PAGE_IDS, SAMPLE_PAGES, type SamplePage, type SamplePageId } from './samplePages';

const WIDTH = 840;
const HEIGHT = 1188;
const MARGIN = 84;
const LINE_PITCH = 76;
const FONT_FAMILY = "'Hiragino Mincho ProN', 'Yu Mincho', 'Noto Serif CJK JP', serif";

/** The page as an SVG data URI. It is the same on every call, so it also identifies the page. */
export function getPageImageUri(pageId: SamplePageId): string {
  return `data:image/svg+xml;charset=utf-8,${encodeURIComponent(drawPage(SAMPLE_PAGES[pageId]))}`;
}

export function findPageIdByUri(uri: string): SamplePageId {
  const pageId = SAMPLE_PAGE_IDS.find((candidateId) => getPageImageUri(candidateId) === uri);
  if (!pageId) throw new Error(`uri is not a sample page: ${uri.slice(0, 80)}`);
  return pageId;
}

function drawPage({ lines, layout, isBlurred }: SamplePage): string {
  const [heading, ...bodyLines] = lines;
  const drawText = layout === 'vertical' ? drawVerticalText : drawHorizontalText;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <filter id="blur"><feGaussianBlur stdDeviation="9"/></filter>
    <rect width="100%" height="100%" fill="${layout === 'vertical' ? '#efe4c8' : '#faf8f2'}"/>
    <circle cx="36" cy="434" r="12" fill="#0003"/><circle cx="36" cy="754" r="12" fill="#0003"/>
    <g font-family="${FONT_FAMILY}" fill="#222" ${isBlurred ? 'filter="url(#blur)"' : ''}>
      ${heading ? drawText(heading, bodyLines) : ''}
    </g>
  </svg>`;
}

function drawHorizontalText(heading: string, bodyLines: string[]): string {
  const rows = bodyLines.map((line, index) => {
    const y = 290 + index * LINE_PITCH;
    return `<text x="${MARGIN + 8}" y="${y}" font-size="27">${line}</text>
      <path d="M${MARGIN} ${y + 26}H${WIDTH - MARGIN}" stroke="#999"/>`;
  });
  return `<text x="50%" y="170" text-anchor="middle" font-size="54" font-weight="700" letter-spacing="8">${heading}</text>
    ${rows.join('')}${drawSeal(WIDTH - 160, 256 + bodyLines.length * LINE_PITCH)}`;
}

function drawVerticalText(heading: string, bodyLines: string[]): string {
  const columns = bodyLines.map(
    (line, index) =>
      `<text x="${WIDTH - 230 - index * LINE_PITCH}" y="170" font-size="38">${line}</text>`,
  );
  return `<g style="writing-mode:vertical-rl">
      <text x="${WIDTH - 120}" y="220" font-size="58" font-weight="700" letter-spacing="16">${heading}</text>
      ${columns.join('')}
    </g>${drawSeal(230, 520)}`;
}

function drawSeal(x: number, y: number): string {
  return `<g transform="translate(${x} ${y}) rotate(-8)" opacity="0.8">
    <circle r="42" fill="none" stroke="#c8372d" stroke-width="5"/>
    <text y="16" text-anchor="middle" font-size="44" font-weight="700" fill="#c8372d">印</text>
  </g>`;
}
