import { normalizeSearchText } from '@/domain/search/normalizeSearchText';

/** `note` is an inventory line that starts with the column's header. */
export const COLUMN_TARGETS = [
  'ignored',
  'labelNo',
  'oldNumber',
  'title',
  'inventory',
  'note',
  'docType',
  'propertyName',
  'dateSpan',
  'yearFrom',
  'yearTo',
  'site',
  'shelf',
  'position',
  'status',
  'undecidedReason',
] as const;

export type ColumnTarget = (typeof COLUMN_TARGETS)[number];

/** Joins the two cells of a two-row header. */
export const SUBHEADER_SEPARATOR = ' › ';

/**
 * Where several columns fit one target, the earliest header in its list wins. A header must match
 * as a whole, because 保存期間 (retention period) is not 期間, and 棚卸日 is not 棚.
 */
const HEADERS_BY_TARGET: Partial<Record<ColumnTarget, string>> = {
  labelNo: 'labelNo 管理番号 管理no ラベル番号 ラベルno label labelnumber',
  oldNumber: `箱番号 箱no 箱番 箱 箱id 保存箱番号 保管箱番号 保存箱no 保管箱no ボックス番号 ボックスno
    段ボール番号 旧番号 旧管理番号 旧箱番号 boxno boxnumber boxid box ファイル番号 ファイルno 簿冊番号
    整理番号 文書番号 番号 number`,
  title: `title 件名 文書名 書類名 ファイル名 簿冊名 文書名称 書類名称 書類の名称 文書の名称 文書件名 文書ファイル名
    行政文書ファイル名 資料名 表題 標題 題名 タイトル 名称 heading documentname filename name`,
  inventory: `inventory 内容 収納内容 収納物 内容物 中身 文書内容 書類内容 保管内容 保管書類 内訳 明細
    備考 備考欄 摘要 メモ 特記事項 コメント contents content description notes note remarks`,
  docType:
    'docType 種別 書類種別 文書種別 種類 書類の種類 文書分類 分類 区分 documenttype type category',
  propertyName:
    'propertyName 物件名 物件 物件名称 建物名 建物名称 ビル名 マンション名 property building',
  dateSpan: `対象期間 契約期間 期間 対象年度 年度 作成年度 事業年度 会計年度 対象年月 年月 日付 年月日
    作成日 作成年月日 契約日 作成年 年 period date year fiscalyear`,
  yearFrom:
    'yearFrom 開始日 開始 開始年月日 開始年月 開始年度 契約開始日 契約開始 期間開始 期間自 対象期間自 始期 自 from start startdate',
  yearTo:
    'yearTo 終了日 終了 終了年月日 終了年月 終了年度 契約終了日 契約終了 契約満了日 期間終了 期間至 対象期間至 終期 至 to end enddate',
  site: `site 保管場所 保存場所 保管先 収納場所 格納場所 保管倉庫 倉庫 倉庫名 書庫 書庫名 場所 拠点
    storagelocation location warehouse`,
  shelf: 'shelf 棚番 棚番号 棚 棚no 書棚 書架 書架番号 ラック ラック番号 キャビネット shelfno rack',
  position: 'position 段 段・位置 棚段 段数 段番号 段目 位置 保管位置 level',
  undecidedReason: 'undecidedReason',
};

/** Columns that the app itself adds to a file, and that describe no container. */
const BOOKKEEPING_HEADERS = 'updatedAt importError 取り込みエラー';

const HEADER_DECORATION_PATTERN = /[\s_.:*※#【】[\]›]/g;
const PARENTHESIS_PATTERN = /\([^()]*\)/g;
/** The `2` of 備考2, or the `・備考` of 内容・備考. */
const HEADER_SUFFIX_PATTERN = /\d+$|[・/].*/;
/** Under these, 開始 and 年度 describe how long a box is kept and not its documents. */
const RETENTION_HEADER_PATTERN = /(?:保存|保管)(?:期|年)|廃棄/;

export function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(HEADER_DECORATION_PATTERN, '');
}

function listHeaders(wordList: string): string[] {
  return wordList.split(/\s+/).map(normalizeHeader);
}

interface HeaderMatch {
  target: ColumnTarget;
  rank: number;
}

const MATCH_BY_HEADER = new Map<string, HeaderMatch>(
  COLUMN_TARGETS.flatMap((target) => {
    const wordList = HEADERS_BY_TARGET[target];
    return wordList ? listHeaders(wordList).map((header, rank) => [header, { target, rank }]) : [];
  }),
);

const NORMALIZED_BOOKKEEPING_HEADERS = new Set(listHeaders(BOOKKEEPING_HEADERS));

/** Tries the header, then without a remark such as (和暦) or a suffix, then its lower cell. */
function matchHeader(header: string): HeaderMatch | undefined {
  const text = normalizeHeader(header);
  const match =
    MATCH_BY_HEADER.get(text.replace(/[()]/g, '')) ??
    MATCH_BY_HEADER.get(text.replace(PARENTHESIS_PATTERN, ''));
  if (match) return match;
  const [upperCell = '', lowerCell] = header.split(SUBHEADER_SEPARATOR);
  if (!lowerCell) return MATCH_BY_HEADER.get(text.replace(HEADER_SUFFIX_PATTERN, ''));
  if (RETENTION_HEADER_PATTERN.test(upperCell)) return undefined;
  const upperMatch = matchHeader(upperCell);
  const lowerMatch = matchHeader(lowerCell);
  // 名称 under 物件 is the property's name, not the heading.
  return lowerMatch?.target === 'title' ? (upperMatch ?? lowerMatch) : lowerMatch;
}

export function isBookkeepingHeader(header: string): boolean {
  return NORMALIZED_BOOKKEEPING_HEADERS.has(normalizeHeader(header));
}

/** Whether several columns can have `target` at once. */
export function isRepeatableTarget(target: ColumnTarget): boolean {
  return target === 'inventory' || target === 'note' || target === 'ignored';
}

/** Whether a cell with `target` says something about a container besides its number. */
export function isContentTarget(target: ColumnTarget): boolean {
  return target !== 'ignored' && target !== 'labelNo' && target !== 'oldNumber';
}

/** The target of each column, from its header. */
export function suggestTargets(headers: readonly string[]): ColumnTarget[] {
  const matches = headers.map(matchHeader);
  const targets = matches.map((match, columnIndex): ColumnTarget => {
    if (!match) return 'ignored';
    const isOutranked = matches.some(
      (other, otherIndex) =>
        other?.target === match.target &&
        (other.rank < match.rank || (other.rank === match.rank && otherIndex < columnIndex)),
    );
    if (!isOutranked || isRepeatableTarget(match.target)) return match.target;
    return match.target === 'title' ? 'inventory' : 'ignored';
  });

  // An office's own status column, with values such as 保管中, has no reason column beside it.
  const hasReasonColumn = targets.includes('undecidedReason');
  return targets.map((target, columnIndex) =>
    hasReasonColumn && normalizeHeader(headers[columnIndex] ?? '') === 'status' ? 'status' : target,
  );
}
