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
`);

/** Building words that also name a kind of building: 分譲マンション. */
export const BUILDING_KINDS = splitWords(`
  マンション アパート タワー ハウス テラス ガレージ パーキング メゾネット フラット コート ガーデン ハイツ コーポ
`);

/** Words that mark a building name only at its end. */
export const BUILDING_SUFFIXES = splitWords(`荘 苑 団地 駐車場 社宅 寮 番館 貸家 長屋 ビル`);

export const ENGLISH_BUILDING_WORDS = splitWords(`
  Building Bldg Tower Towers Residence Residences Heights Court House Hills Apartments Mansion Plaza
  Terrace Villa Maison Palace Garden Gardens Casa Flats
`);

/** Hiragana words common in names. Other hiragana is taken for grammar when it follows a name. */
export const HIRAGANA_NAME_WORDS = splitWords(`
  さくら さつき ひまわり すみれ あおば わかば みどり ひかり あさひ つばき もみじ かえで けやき いずみ
  あけぼの しらかば すずらん こすもす たんぽぽ あじさい やよい むつみ みずほ のぞみ ひばり つつじ なぎさ
  はるか ふじ ふたば ことぶき さかえ ときわ やまと みなみ ひがし みなと あかね あすか いちょう くすのき
  なでしこ はなみずき やまぶき しおさい ゆりのき つくし こまち まつば さいたま つくば いわき たまプラーザ
  あざみ ひので みゆき めぐみ かすみ すずかけ あかつき いこい うめ かもめ こぶし さざんか やすらぎ
`);

/** Labels whose value is the property that the document is about. */
export const PROPERTY_LABELS = splitWords(`
  物件名 物件名称 物件の名称 建物名 建物名称 建物の名称 建築物の名称 建築物名称 建築物名 マンション名
  アパート名 ビル名 団地名 住宅名 住宅名称 住宅の名称 施設名 施設名称 施設の名称 駐車場名 駐車場の名称 駐車場名称
  防火対象物名 防火対象物の名称 対象物名 建物等の名称
`);

/** Labels whose value may be the property, an address or a description of work. */
export const LOCATION_LABELS = splitWords(`
  物件 対象物件 目的物件 賃貸物件 契約物件 管理物件 入居物件 申込物件 本物件 物件の表示 建物の表示 建物
  対象建物 名称 現場 現場名 件名 工事名 工事名称 工事件名 業務名 計画名称 事業名称 工事場所 施工場所 作業場所 設置場所
  点検場所 検査場所 実施場所 使用場所 ご使用場所 納入場所 納入先 納品場所 納品先 採水場所 場所 所在地 所在
  物件所在地 物件住所 保険の対象 保険の目的 対象 但し 但 訪問先 届け先 お届け先 Re Subject Location Premises Property Site
`);

/** Labels whose value is where a party lives or works, not the property. */
export const PARTY_ADDRESS_LABELS = splitWords(`
  住所 ご住所 現住所 新住所 旧住所 前住所 転居先 移転先 引越先 引越し先 連絡先 勤務先 送付先 返送先 郵送先
  本店 本社 支店 営業所 事務所 事業所 本籍 取扱店 問い合わせ お問い合わせ お問合せ 問合せ 会場 開催場所
  振込先 口座名義
`);

export const COMPANY_FORMS = splitWords(`
  株式会社 有限会社 合同会社 合資会社 合名会社 (株) (有) (同) 社団法人 財団法人 医療法人 税理士法人
`);

/** After a building word, these make the name a company's: 東邦ビルテクノ. */
export const COMPANY_SUFFIXES = splitWords(`
  サービス メンテナンス メンテ テクノ システム マネジメント マネージメント エンジニアリング コミュニティ
  レーション ホールディングス リアルティ エステート パートナーズ クリーニング メーカー 不動産 建設 工業 工務店
  産業 商事 興産 開発 総業 企画 美装 食品 銀行 信用金庫 保険 管理士 管理業 管理会社 管理センター 事業部
  管理部 管理課 協会
`);

/** Words at which a name has ended. */
export const NAME_TERMINATORS = splitWords(`
  管理 自治会 理事 総会 通常総会 定期総会 臨時総会 御中 様 殿 各位 入居 居住 住民 区分所有 組合 所有者
  オーナー 号室 部屋 室番号 住戸 区画 枠番号 所在 住所 構造 用途 種類 賃料 家賃 賃貸 賃借 売買 契約 使用細則
  共用 専有 敷地 屋上 外壁 外構 内装 給水 排水 給排水 受水槽 貯水槽 浄化槽 消防 防火 防水 電気 水道 設備
  エレベーター エレベータ エントランス ゴミ インターホン エアコン 昇降機 駐輪場 集会室 集会所 新築 改修 改築
  増築 解体 大規模 修繕 補修 原状回復 リフォーム 工事 塗装 清掃 点検 保守 定期 日常 長期 植栽 収支 月次 年間
  会計 決算 退去 解約 更新 担当 電話 氏名 竣工 建替 一式 全体 全戸 地下 平成 令和 昭和 物件 建物 鍵
  耐震 診断 調査 検査 業務 作業 交換 修理 撤去 取替 剪定 除草 漏水 雨漏 騒音 滞納 未収 入金 送金 支払 請求
  見積 火災 地震 損害 駐車場使用 駐車場契約 駐車料 看板 掲示 現地 現況 売却 購入 譲渡 名義 図面 規約 関係 経営 運営 投資 生活
  TEL FAX No Room
`);

/** A building word with only these around it is a kind of building, not a name. */
export const GENERIC_MODIFIERS = splitWords(`
  当 本 同 各 貴 当該 該当 対象 上記 下記 分譲 賃貸 中古 新築 高層 木造 鉄骨 鉄骨造 既存 投資用 居住用 事業用
  収益 一棟 区分 雑居 商業 オフィス テナント ワンルーム ファミリー 月極 来客用 専用 機械式 立体 平面 平置 屋内
  屋外 地下 敷地内 近隣 隣接 時間貸 コイン 別 山 社員 独身 学生 標準 総合 名 名称 等 内 用 代 料 料金 使用料
  使用 利用 利用料 収入 番号 位置 ローン 経営 保険 法 全体 向 側 前 裏 横 型 式 有 無 付 及 又 並 兼 数 台数
  シック モデル オープン シェア ゲスト ルーフ ウレタン トップ メイン ゲート ドア 階建 建 共同住宅 店舗 土地
`);

/** Words that contain a building word by accident. */
export const FALSE_BUILDING_WORDS = splitWords(`
  コーポレーション コーポレート ビルトイン ビルド ビルダー モビル ハウスクリーニング ハウスメーカー
  コーティング トップコート シックハウス セキュリティ グランドピアノ エクセルシート スパーク チルド
`);

/** Katakana nouns of this paperwork. Unlike a building's name, they describe a thing or a task. */
export const COMMON_LOANWORDS = splitWords(`
  エレベータ エスカレータ エントランス バルコニー ベランダ ロビー ホール フロア キッチン トイレ リビング バス
  シャワー クローゼット サッシ ガラス シャッター フェンス ブロック タイル クロス フローリング カーペット
  クッション カーテン ブラインド エアコン コンロ レンジ ヒーター ボイラー ポンプ タンク バルブ パッキン ホース
  パイプ ダクト フィルター メーター スイッチ コンセント ブレーカー ケーブル アンテナ テレビ インターホン
  インターネット オートロック シリンダー カメラ センサー ランプ ライト リモコン ポスト ボックス スペース
  コンクリート モルタル アスファルト アスベスト シーリング ウレタン シート ボード パネル プロパン スプリンクラー
  クリーニング ワックス リフォーム リノベーション メンテナンス サービス サポート システム センター ステーション
  コンビニ スーパー ホテル オフィス テナント オーナー スタッフ パート アルバイト ペット バイク タイプ プラン
  コース セット コード カード メール ファックス ファクシミリ フリガナ ページ データ ファイル コピー サイン
  チェック リスト メモ アンケート マニュアル パンフレット トラブル クレーム キャンセル ローン リース レンタル
  クレジット ポイント インボイス マイナンバー ナンバー パーセント メートル ゴミ ガス ガソリン シロアリ ユニット
  ピロティ ポーチ スロープ アプローチ シャフト ピット マンホール グレーチング キュービクル ステッカー プレート
  トナー パソコン プリンタ ソフト ビス ボルト ドア キー ロック ペンキ ベニヤ サイディング スレート ゴム
  ガイド ルール マナー イベント キャンペーン スケジュール グループ チーム ブランド メーカー フリーレント セルフ
  コンビニエンス セミナー コンサル アドバイス サンプル クラック
  Total Date Name Address Tenant Landlord Lessor Lessee Rent Term Page Invoice Amount Dear Payment
`);

/** Kanji that end common nouns and company names, and hardly ever a place name. */
export const NOUN_ENDINGS =
  '費料代額証書票表機器具材品式率税数量等用者員課係社店業務換置替査険約払済類製型剤付塗貼張板管線栓錠灯処送氏様性化法造時案';
