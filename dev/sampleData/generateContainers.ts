import { splitIntoChunks } from '@/domain/collections';
import { UNDECIDED_REASONS } from '@/domain/containers/container';
import { createContainer, type NewContainer } from '@/domain/containers/containerChanges';
import { formatLabelNo } from '@/domain/labels/labelNo';
import { createLines } from '@/services/containers/inventoryCommands';
import type { Register } from '@/services/register/registerTypes';

import { createSeededRandom, type SeededRandom } from './seededRandom';

const BUILDING_PREFIXES = [
  'メゾン',
  'グランドハイツ',
  'コーポ',
  'パークサイド',
  'レジデンス',
  'サンハイツ',
  'ヴィラ',
  'エスポワール',
];
const DISTRICTS = [
  '青葉',
  '桜台',
  '緑ヶ丘',
  '中央',
  '若宮',
  '富士見',
  '本町',
  '日吉',
  '旭',
  '松原',
  '高砂',
  '南浦',
];
const FAMILY_NAMES = [
  '佐藤',
  '鈴木',
  '髙橋',
  '田中',
  '渡邊',
  '伊藤',
  '山﨑',
  '中村',
  '小林',
  '加藤',
  '吉田',
  '松本',
];
const SITES = ['第一倉庫', '第二倉庫', '本社書庫', '横浜支店 地下書庫'];
const DOCUMENTS = [
  { name: '建物賃貸借契約書', docType: '契約書' },
  { name: '駐車場使用契約書', docType: '契約書' },
  { name: '重要事項説明書', docType: '説明書' },
  { name: '請求書', docType: '請求書' },
  { name: '領収書', docType: '領収書' },
  { name: '消防用設備等点検結果報告書', docType: '報告書' },
  { name: '原状回復工事見積書', docType: '見積書' },
  { name: '入居申込書', docType: '申込書' },
  { name: '解約通知書', docType: '通知書' },
  { name: '管理組合総会議事録', docType: '議事録' },
];

const CONTAINERS_PER_SHELF = 12;
const UNDECIDED_INTERVAL = 15;
const PAGE_SIZE = 500;
const UPDATE_INTERVAL_MS = 60_000;

export interface SampleOptions {
  containerCount: number;
  lineCount?: number;
  firstSerial?: number;
  seed?: number;
}

export interface SampleContainer {
  values: Omit<NewContainer, 'id'>;
  lineTexts: string[];
}

function generateLineText(random: SeededRandom, propertyName: string): string {
  const roomNo = `${random.nextInteger(1, 9)}0${random.nextInteger(1, 9)}号室`;
  const subject = random.pickItem([propertyName, `${random.pickItem(FAMILY_NAMES)}様`]);
  return `${random.pickItem(DOCUMENTS).name} ${subject} ${roomNo}`;
}

function generateContainer(
  random: SeededRandom,
  serial: number,
  lineCount: number,
): SampleContainer {
  const shelfIndex = Math.floor((serial - 1) / CONTAINERS_PER_SHELF);
  const propertyName = random.pickItem(BUILDING_PREFIXES) + random.pickItem(DISTRICTS);
  const { name, docType } = random.pickItem(DOCUMENTS);
  const year = random.nextInteger(2005, 2024);
  const isUndecided = serial % UNDECIDED_INTERVAL === 0;
  const contents: Partial<NewContainer> = isUndecided
    ? { status: 'undecided', undecidedReason: random.pickItem(UNDECIDED_REASONS) }
    : {
        title: `${name} ${year}年度`,
        docType,
        propertyName,
        yearFrom: `${year}-04-01`,
        yearTo: `${year + random.nextInteger(1, 2)}-03-31`,
      };
  return {
    values: {
      labelNo: formatLabelNo(serial),
      site: SITES[shelfIndex % SITES.length]!,
      shelf: `棚${Math.floor(shelfIndex / SITES.length) + 1}`,
      position: `${random.nextInteger(1, 4)}段目`,
      ...contents,
    },
    lineTexts: Array.from({ length: lineCount }, () => generateLineText(random, propertyName)),
  };
}

/** Invented records of a property-management office. The same options give the same records. */
export function generateContainers(options: SampleOptions): SampleContainer[] {
  const { containerCount, lineCount = 10, firstSerial = 1, seed = 1 } = options;
  const random = createSeededRandom(seed);
  return Array.from({ length: containerCount }, (_, index) =>
    generateContainer(random, firstSerial + index, lineCount),
  );
}

/** Stores generated records through the write path, the last one as the latest change. */
export async function storeSampleContainers(
  register: Register,
  options: SampleOptions,
): Promise<void> {
  let remainingCount = options.containerCount;
  await register.write(async (transaction) => {
    for (const samples of splitIntoChunks(generateContainers(options), PAGE_SIZE)) {
      const records = samples.map(({ values, lineTexts }) => {
        const id = transaction.createId();
        const updatedAtMs = Date.parse(transaction.timestamp) - remainingCount * UPDATE_INTERVAL_MS;
        remainingCount -= 1;
        const newLines = lineTexts.map((text) => ({ text, manual: false }));
        return {
          container: createContainer({ id, ...values }, new Date(updatedAtMs).toISOString()),
          lines: createLines(transaction, id, newLines),
        };
      });
      await transaction.storeEntities({
        container: records.map(({ container }) => container),
        inventoryLine: records.flatMap(({ lines }) => lines),
      });
    }
  });
}
