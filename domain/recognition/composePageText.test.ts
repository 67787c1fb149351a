import fc from 'fast-check';

import { composePageText } from './composePageText';
import type { RecognizedLine } from './recognizedLine';

function buildLine(
  text: string,
  x: number,
  y: number,
  width: number,
  height: number,
): RecognizedLine {
  return {
    text,
    corners: [
      { x, y },
      { x: x + width, y },
      { x: x + width, y: y + height },
      { x, y: y + height },
    ],
  };
}

function buildRow(text: string, x: number, y: number, fontSize = 40) {
  return buildLine(text, x, y, text.length * fontSize, fontSize);
}

function buildColumn(text: string, x: number, y: number, fontSize = 40) {
  return buildLine(text, x, y, fontSize, text.length * fontSize);
}

function rotateLines(lines: RecognizedLine[], degrees: number): RecognizedLine[] {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return lines.map(({ text, corners }) => ({
    text,
    corners: corners.map(({ x, y }) => ({
      x: x * cos - y * sin,
      y: x * sin + y * cos,
    })) as RecognizedLine['corners'],
  }));
}

const FORM = {
  lines: [
    buildRow('建物賃貸借契約書', 600, 100, 70),
    buildRow('物件名', 100, 300),
    buildRow('青葉ハイツ302号室', 1200, 304),
    buildRow('契約期間', 100, 360),
    buildRow('平成30年4月1日〜令和5年3月31日', 1200, 355),
  ],
  expectedText:
    '建物賃貸借契約書\n物件名 青葉ハイツ302号室\n契約期間 平成30年4月1日〜令和5年3月31日',
};

const DEED = {
  lines: [
    buildColumn('土地売渡証書', 1500, 200, 70),
    buildColumn('右の土地を貴殿に売り渡します', 1400, 100),
    buildColumn('昭和四十五年三月十日', 1340, 180),
    buildColumn('売主', 1280, 500),
    buildColumn('山田太郎', 1283, 900),
  ],
  expectedText: '土地売渡証書\n右の土地を貴殿に売り渡します\n昭和四十五年三月十日\n売主 山田太郎',
};

describe('composePageText', () => {
  it('returns no text for a page without lines', () => {
    expect(composePageText([])).toBe('');
  });

  it('omits blank lines', () => {
    expect(composePageText([buildRow(' 請求書 ', 0, 0), buildRow('　', 0, 100)])).toBe('請求書');
  });

  it('reads a form from top to bottom, with each label beside its value', () => {
    expect(composePageText(FORM.lines)).toBe(FORM.expectedText);
  });

  it('reads vertical columns from right to left', () => {
    expect(composePageText(DEED.lines)).toBe(DEED.expectedText);
  });

  it('reads columns whose corners start at the top right', () => {
    const lines = DEED.lines.map(({ text, corners: [a, b, c, d] }): RecognizedLine => ({
      text,
      corners: [b, c, d, a],
    }));

    expect(composePageText(lines)).toBe(DEED.expectedText);
  });

  it.each([-12, -3, 3, 12, 90, 177, 180, 270])('reads a form rotated by %d degrees', (degrees) => {
    expect(composePageText(rotateLines(FORM.lines, degrees))).toBe(FORM.expectedText);
  });

  it.each([-12, -3, 3, 12, 180])('reads vertical text rotated by %d degrees', (degrees) => {
    expect(composePageText(rotateLines(DEED.lines, degrees))).toBe(DEED.expectedText);
  });

  it('does not take the skew of the page from a tilted stamp', () => {
    const stamp = rotateLines([buildRow('受付済', 900, 900)], 25);

    expect(composePageText([...FORM.lines, ...stamp])).toBe(`${FORM.expectedText}\n受付済`);
  });

  it('keeps tightly spaced lines separate', () => {
    const lines = [buildRow('第一条 目的', 100, 100), buildRow('第二条 期間', 100, 115)];

    expect(composePageText(lines)).toBe('第一条 目的\n第二条 期間');
  });

  it('keeps a large heading apart from small print beside it', () => {
    const lines = [buildRow('請求書', 100, 100, 90), buildRow('No.1024', 1400, 130, 30)];

    expect(composePageText(lines)).toBe('請求書\nNo.1024');
  });

  it('keeps a narrow digit in its table row', () => {
    const lines = [buildLine('1', 100, 100, 14, 40), buildRow('重要事項説明書', 200, 100)];

    expect(composePageText(lines)).toBe('1 重要事項説明書');
  });

  it('keeps a single character in its column on a vertical page', () => {
    const lines = [buildColumn('一', 500, 100), buildColumn('金百万円也', 500, 200)];

    expect(composePageText(lines)).toBe('一 金百万円也');
  });

  it('puts a horizontal header and footer around vertical text', () => {
    const lines = [buildRow('整理番号12', 100, 20), ...DEED.lines, buildRow('以下余白', 700, 1500)];

    expect(composePageText(lines)).toBe(`整理番号12\n${DEED.expectedText}\n以下余白`);
  });

  it('puts each vertical side heading of a form before its rows', () => {
    const lines = [
      buildColumn('賃貸人', 100, 100),
      buildRow('氏名 山田太郎', 200, 110),
      buildColumn('賃借人', 100, 300),
      buildRow('氏名 佐藤花子', 200, 310),
    ];

    expect(composePageText(lines)).toBe('賃貸人\n氏名 山田太郎\n賃借人\n氏名 佐藤花子');
  });

  it.each([
    ['horizontal', FORM],
    ['vertical', DEED],
  ])('does not depend on the order in which %s lines arrive', (_, { lines, expectedText }) => {
    fc.assert(
      fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), (shuffledLines) => {
        expect(composePageText(shuffledLines)).toBe(expectedText);
      }),
      { seed: 1 },
    );
  });

  it('outputs every line exactly once, whatever the layout', () => {
    const bounds = fc.tuple(fc.nat(2000), fc.nat(2000), fc.nat(600), fc.nat(600));
    fc.assert(
      fc.property(fc.array(bounds, { minLength: 1, maxLength: 40 }), (allBounds) => {
        const lines = allBounds.map((values, index) => buildLine(`line${index}`, ...values));

        expect(composePageText(lines).split(/\s/).sort()).toEqual(
          lines.map(({ text }) => text).sort(),
        );
      }),
      { seed: 1 },
    );
  });
});
