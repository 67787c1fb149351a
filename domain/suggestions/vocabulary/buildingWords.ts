import { splitWords } from './wordList';

/** Words that mark a building name wherever they stand in it. */
export const BUILDING_WORDS = splitWords(`
  マンション アパート アパートメント ハイツ ハイム コーポ コーポラス メゾン メゾネット レジデンス ビル
  ビルディング ビルヂング タワー タワーズ コート パレス ヴィラ ビラ ヴィレッジ ビレッジ ハウス テラス
  ヒルズ ヒル ガーデン プラザ スクエア シャトー シャトレ カーサ フラット フラッツ ホームズ コモンズ
  パーク ステージ プレイス フォレスト キャッスル ロッジ コテージ ドミール ドエル ドムス パラッツォ
  ソレイユ エスポワール ベルメゾン グランデ グラン シティ タウン アネックス ハイライズ サンライズ
  ルミエール フローラ エクセル セジュール シャルム プリマ アーバン ロイヤル ベルビュー リバーサイド
  ハイタウン クレスト アヴェニュー アベニュー
  パーキング ガレージ モータープール
  シャンブル シャンボール メゾンド マナーハウス コンドミニアム レジデンシア パビリオン アビタシオン
  カーザ カサベルデ ヴィッラ アルカディア ベルヴュー ベルエール ボヌール エトワール プランドール
  シャレー サンシャイン グリーンピア ニューライフ スカイコート ピュアコート ヴェルデ ヴェール
  ベルデ フォーレ ドルフ ハイネス ドミトリー ロフティ パティオ セゾンド フォルテ コンフォート
  コンフォール リヴェール リヴィエール プレステージ
  ライオンズ プラウド ブリリア パークホームズ シャーメゾン レオパレス レオネクスト ダイアパレス
  サーパス クレヴィア ルネッサンス ジェイパーク プレサンス エステム ピアース ワコーレ
  アルファステイツ ポレスター レーベン ヘーベル ドーミー
`);

/** Building words that also name a kind of building: 分譲マンション. */
export const BUILDING_KINDS = splitWords(`
  マンション アパート タワー ハウス テラス ガレージ パーキング メゾネット フラット コート ガーデン ハイツ コーポ
`);

/** Building words that shops and contractors also put in their names. */
export const TRADE_NAME_WORDS = splitWords(`
  プラザ ハウス ホームズ ロイヤル アーバン サンライズ サンシャイン エクセル シティ タウン ガーデン
  パーク フォレスト フローラ グラン ステージ クレスト コンフォート
`);

/** Words that mark a building name only at its end. */
export const BUILDING_SUFFIXES = splitWords(`
  荘 苑 団地 駐車場 社宅 寮 番館 貸家 長屋 ビル
  号館 宿舎 官舎 公舎 借家 文化住宅 ニュータウン 車庫
`);

/** Endings of names that also end common nouns, so that a name needs other evidence. */
export const FACILITY_SUFFIXES = splitWords(`
  館 園 邸 住宅 倉庫 工場 医院 店舗 社屋 別荘地 庵 亭 舎 閣 の家 の杜 の森 の郷 の里 の丘 の街 文化
  モール センター
`);

export const ENGLISH_BUILDING_WORDS = splitWords(`
  Building Bldg Tower Towers Residence Residences Heights Court House Hills Apartments Mansion Plaza
  Terrace Villa Maison Palace Garden Gardens Casa Flats
  Apartment Flat Lodge Manor Square Place Park Heim Haus Chateau Village Annex Parking Suites
`);

/** Hiragana words common in names. Other hiragana is taken for grammar when it follows a name. */
export const HIRAGANA_NAME_WORDS = splitWords(`
  さくら さつき ひまわり すみれ あおば わかば みどり ひかり あさひ つばき もみじ かえで けやき いずみ
  あけぼの しらかば すずらん こすもす たんぽぽ あじさい やよい むつみ みずほ のぞみ ひばり つつじ なぎさ
  はるか ふじ ふたば ことぶき さかえ ときわ やまと みなみ ひがし みなと あかね あすか いちょう くすのき
  なでしこ はなみずき やまぶき しおさい ゆりのき つくし こまち まつば さいたま つくば いわき たまプラーザ
  あざみ ひので みゆき めぐみ かすみ すずかけ あかつき いこい うめ かもめ こぶし さざんか やすらぎ
  だまり ひだまり こもれび せせらぎ そよかぜ やまびこ はまなす はるひ にしき とちのき もえぎ のばら
  のぎく はなぞの おおぞら おおとり きらら かつら ゆたか しらさぎ しののめ ひなた ひまり ほたる
  まほろば みやび なごみ わかくさ わかたけ あおい あやめ こまどり さざなみ ふよう まこと みさき
  むさし もくれん やしお ゆうひ らいらっく りんどう
`);

/** Words that contain a building word by accident. */
export const FALSE_BUILDING_WORDS = splitWords(`
  コーポレーション コーポレート ビルトイン ビルド ビルダー モビル ハウスクリーニング ハウスメーカー
  コーティング トップコート シックハウス セキュリティ グランドピアノ エクセルシート スパーク チルド
  
`);

/** Kanji that end place names, and so the names of buildings that are called after a place. */
export const PLACE_ENDINGS = splitWords(`
  東 西 南 北 央 前 町 村 里 郷 宿 条 通 台 丘 岡 坂 山 峰 谷 沢 川 江 瀬 池 泉 井 橋 浜 浦 津 島 崎 港 洲
  田 野 原 森 林 木 松 葉 園 宮 寺 堂 院 城 府 門 戸 塚 倉 見 尾 袋 黒 羽 坪 窪 保 住 和
`).join('');

/** Public places and help desks, which have a facility suffix and are hardly ever the property. */
export const PUBLIC_FACILITIES = splitWords(`
  公園 公民館 図書館 体育館 市民会館 区民会館 町会館 自治会館 保育園 幼稚園 区民センター 市民センター
  コミュニティセンター コールセンター サービスセンター サポートセンター お客様センター ホームセンター
`);

/** Foreign articles, which start the names of buildings and little else: ラ・トゥール芝. */
export const NAME_ARTICLES = splitWords(`ラ・ ル・ レ・ ザ・ エル・ ベル・ サン・ セント・`);
