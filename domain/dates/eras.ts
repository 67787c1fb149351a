export interface Era {
  japaneseName: string;
  englishName: string;
  initial: string;
  /** The first day of the era, `YYYY-MM-DD`. */
  startDate: string;
  firstYear: number;
  /** Exceeds the era's real length, because contracts name future dates in the current era. */
  maxEraYear: number;
  /** OCR misreadings that are no other word, and the one-character abbreviation. */
  aliases: readonly string[];
}

/** Newest first. */
export const ERAS: readonly Era[] = [
  {
    japaneseName: '令和',
    englishName: 'Reiwa',
    initial: 'R',
    startDate: '2019-05-01',
    firstYear: 2019,
    maxEraYear: 99,
    aliases: ['今和', '合和', '命和', '信和', '令利', '令'],
  },
  {
    japaneseName: '平成',
    englishName: 'Heisei',
    initial: 'H',
    startDate: '1989-01-08',
    firstYear: 1989,
    maxEraYear: 99,
    aliases: ['平戌', '平或', '乎成', '平'],
  },
  {
    japaneseName: '昭和',
    englishName: 'Showa',
    initial: 'S',
    startDate: '1926-12-25',
    firstYear: 1926,
    maxEraYear: 130,
    aliases: ['照和', '昭利', '昭'],
  },
  {
    japaneseName: '大正',
    englishName: 'Taisho',
    initial: 'T',
    startDate: '1912-07-30',
    firstYear: 1912,
    maxEraYear: 50,
    aliases: ['大'],
  },
  {
    japaneseName: '明治',
    englishName: 'Meiji',
    initial: 'M',
    startDate: '1868-10-23',
    firstYear: 1868,
    maxEraYear: 80,
    aliases: ['明'],
  },
];

const ERA_BY_NAME = new Map(
  ERAS.flatMap((era) =>
    [era.japaneseName, era.englishName, era.initial, ...era.aliases].map((name): [string, Era] => [
      name.toLowerCase(),
      era,
    ]),
  ),
);

export function findEra(name: string): Era | undefined {
  return ERA_BY_NAME.get(name) ?? ERA_BY_NAME.get(name.replace(/\s/g, '').toLowerCase());
}

/** Returns NaN when `eraYear` is outside 1 to `era.maxEraYear`. */
export function convertEraYear(era: Era, eraYear: number): number {
  return eraYear >= 1 && eraYear <= era.maxEraYear ? era.firstYear + eraYear - 1 : NaN;
}
