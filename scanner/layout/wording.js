// What a piece of text is, judged by its words alone, and the name that is left once its trimmings are gone.

const anyOf = (words) => words.trim().split(/\s+/).join("|");

// A badge is small and often misread, so any letter will do before 刊.
const BADGE_WORDS = anyOf(`
  準新刊 (?![月週日季創増])\\p{L}刊 新作 既作 新譜 旧譜 旧作 再販 再版 重版 委託 新商品 会場限定 数量限定 限定 残部?僅少? 残りわずか 在庫僅少 完売(?:しました)? おすすめ オススメ 人気 初出し?
  new(?:.?release)? sold.?out 신간 구간 신작 nouveaut[ée]+s? nouveau R-?18G? 18禁 成人向け? 全年齢(?:向け)?`);
const OCCASION = String.raw`C1\d\d|[夏冬]コミ|20\d\d年?|今回の?`;
const BADGE = new RegExp(
  String.raw`^(?=.*(?:${BADGE_WORDS}))(?:[\p{P}\p{S}\s]*(?:${BADGE_WORDS}|${OCCASION}))+(?:です|だよ|本|[\d①-⑳])?[\p{P}\p{S}\s]*$`,
  "iu",
);
const LEADING_BADGE = new RegExp(
  String.raw`^(?:[【\[(<〈](?:${BADGE_WORDS})[】\])>〉]|(?:${BADGE_WORDS})[\d①-⑳]?(?:[ :!/・]+|(?=[「『【《]))|[新既]刊(?=\p{Script=Han}\S{3}))\s*`,
  "iu",
);

export const SET = /セ[ッツ][トタ]|セ[ッツ]$|\bsets?\b|套装|세트|\blot\b|\bpack\b|bundle|詰め?合わ?せ|福袋/i;
export const GOODS = new RegExp(
  anyOf(`
    アクリル\\p{Script=Katakana}*ー?\\p{Script=Katakana}*ー? アクキー アクスタ キーホルダー 缶バッ[ジチ] バッジ ステッカー シール ポストカード ポスター タペストリー
    クリアファイル トートバッグ バッグ Tシャツ タオル 色紙 しおり チャーム カレンダー マスキングテープ コースター ペーパー ブロマイド マグカップ 抱き枕カバー
    keychains? stickers? prints? charms? postcards? badges? standees? 徽章 挂件 立牌 贴纸 明信片 키링 스티커 엽서`),
  "iu",
);

const SPEC_PARTS = anyOf(String.raw`
  (?<![a-z])[AB8][3-7](?:判|版|サイズ|変形|变形|正方形|対応)?(?![\d\p{Script=Katakana}]) [AB][3-7](?=フルカラ|イラスト|モノクロ) (?:文[庫库]|新書|四六|2?L)(?:判|版|サイズ)
  [\d〇一二三四五六七八九十百]+\s?(?:p(?![a-z])|ページ|pages?|頁|页|페이지) \bP\.?\d+
  約?[WHD]?[\d.]+\s?(?:[cm]m)?\s?[x×*]\s?[WHD]?[\d.]+\s?(?:[cm]m)? \b[WH]\d{2,} 約?[\d.]+\s?(?:[cm]m|ml|inch|g\b)
  [全共총]\s?\d+\s?[\p{Script=Han}종]類? \d+(?:枚|個|冊)(?:入り?|組|つづり) \d+曲(?:入り|収録)? \d+\s?tracks? \d+万字 \d+(?:[~〜-]\d+)?人用 約\d+分
  20\d\d[年/.]\S*発行 R-?18G? 18禁 成人向け? 全年[齢龄](?:向け|対象)?`);
const SPEC_WORDS = anyOf(String.raw`
  本文 表紙(?:込み)? 正方形 フルカラー モノクロ カラー 全彩 オフセット オンデマンド コピー本? 中綴じ 無線綴じ 両面 ラン.?ム フリー(?=サイズ) サイズ 漫画 まんが マンガ 小説 イラスト[本集]? 画集 文[庫库]
  full\s?colou?r couleur b&w`);
const GENRE_WORDS = anyOf(String.raw`
  オールキャラ ギャグ シリアス ほのぼの 現パロ 創作 百合 BL 評論 短編集? オリジナル 同人誌 本 \d(?:st|nd|rd|th) original illustrations? fan art book full mini album comic`);
const SPEC = new RegExp(SPEC_PARTS, "giu");
const SPEC_OR_WORD = new RegExp(`${SPEC_PARTS}|${SPEC_WORDS}|${GENRE_WORDS}`, "giu");
// Credits, materials and extras, as in 著:山田 or おまけ付き.
const ASIDE =
  /^(?:著者?|作者?|絵|文|イラスト|表紙|原作|ジャンル|素材|サイズ|仕様|発行|(?:セット)?内容) ?:|[+].+[+]|付き[!♪]*$|ノベルティ|先着|購入(?:で|特典|者)|プレゼント/;

const PRICE_LABEL =
  /^\S?[頒颁][布価]\S{0,2}$|^会[場场]\S{0,2}$|(?:会場|イベント|[頒颁]布|販売|特別|セット(?=価))?(?:[頒颁][価布]?|[価定]\S?格?|お?値段)|各種?|すべて|全て|全品|どれでも|一律|均一|税込み?|[1一][冊部個枚点回本]|\b(?:price|prix|each|all)\b|价格|售价|가격|각/giu;
const VARIANT_WORDS = anyOf(String.raw`
  紙 書籍 冊子 物理本? 製本 電子(?:書籍)? PDF EPUB DL ダウンロード データ カード コード CD カセット 本 単品 单品 単体 新刊(?=単|のみ) セット 通常 特装 限定 豪華 特典 おまけ
  サイン 版 のみ 付き? なし あり 入り [SML大中小](?:サイズ)? [2-9](?:冊|個|枚|点|種)で? 全種 コンプ(?:リート)? まとめ買い print digital paper set only papier numérique`);
const VARIANT = new RegExp(String.raw`^(?:${VARIANT_WORDS}|[+十&・/() ])+$`, "iu");
/** A variant that names one part of a set, sold by itself. */
export const ALONE = /[単单][品体]|本のみ|新刊のみ/;

const SPACE_NUMBER =
  /^[^\p{L}\p{N}]*(?:(?:スペース|space|table|stand|booth|no\.?|east|west|south)\s?:?\s?){0,2}(?:[東西南北东][\d ]{0,2}(?:ホール|地区|館)?\s?)?(?:[A-Za-z1ぁ-んァ-ヶ木工力才夕卜口]\s?[-ー−]?\s?\d[\dlIO]\s?(?:a?b|a|[,・·.-]\d\d)?)[^\p{L}\p{N}]*$/iu;
const EVENT_DETAILS =
  /(?<![a-z])C1\d\d|コミケ|コミックマーケット|コミティア|COMITIA|COMIC ?CITY|例大祭|文学フリマ|技術書典|[1-3一二]日目|DAY ?[1-3]|20\d\d ?[年./-] ?\d\d? ?[月./-] ?\d|\d\d?[/月]\d\d?日? ?\(?[月火水木金土日]\)|[東西南北东]\d? ?[A-Zぁ-んァ-ヶ]-?\d\d[ab]/i;
const CONTACT =
  /@\w|https?:|www\.|\.(?:com|net|jp|pm)\b|twitter|pixiv|bluesky|instagram|\bbooth\b|メロンブックス|とらのあな|^サークル名?[: ]/i;
const HEADING =
  /^[\p{P}\p{S}\s]*(?:本日の)?(?:お?品書き?|おしながき|oshinagaki|(?:頒布物?|既刊|新刊|作品)一覧|頒布物|メニュー|menu|price ?list|line ?up|goods|books?|items?|info(?:rmation)?|sample|見本|サンプル|(?:既刊|新刊)?[・&]?グッズ|その他|タイトル|品名|区分|仕様|お願い|お知らせ|ご?注意(?:事項)?|(?:セット|収録)?内容|品书|菜单|메뉴)[\p{P}\p{S}\s]*$/iu;
const NOTICE =
  /^[※*]|ください|下さい|円以上|円[札玉]|助かり|遠慮|お願い|ません|残部|お一人|おひとり|購入制限|[部冊点個限]まで|通販|お?支払|決済|キャッシュレス|paypay|ご自由に|[釣お][り銭つ]{2}|年齢確認|身分証|取り置き|please|merci|cash only|限购/i;
const PROSE =
  /[。、,]$|。.{3}|(?:です|ます|でした|ました|である|ている|お?話|物語|など|収録|습니다)[!。…♪]*$|[a-z]{2}\.$/;
const BULLET = /^(?:[・·•●○◆◇■□▶▷★☆◎+-]|[①-⑳]|\d\d?[.)] ?(?=\D))\s*/;
const PAIRING = /^\S{1,8} ?[×✕] ?\S{1,10}$/u;
const QUOTED = /[「『【《〈«“]\s*(.{2,}?)\s*(?:[」』】》〉»”]|$)/u;

export const letterCount = (text) => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

/** The name in a piece of text, without its badge, bullet, brackets or trailing specification. */
export function nameIn(text) {
  let name = text.trim().replace(/^[※*]/, "").replace(BULLET, "");
  const unbadged = name.replace(LEADING_BADGE, "");
  if (letterCount(unbadged) > 1 && unbadged.search(SET) !== 0) name = unbadged;

  const specAt = [...name.matchAll(SPEC)].find(({ index }) => letterCount(name.slice(0, index)) > 1)?.index;
  if (specAt && !SET.test(name.slice(specAt))) name = name.slice(0, specAt).replace(/[\s(/|]+$/, "");

  const quoted = QUOTED.exec(name);
  if (quoted) {
    const [before, after] = [name.slice(0, quoted.index), name.slice(quoted.index + quoted[0].length)];
    // "イラスト集『星』" is called 星, but "Cartes « Forêt »" and "『星』アクスタ" need all their words.
    const described = before === "" || /[本集誌刊画説mD]\s*$/.test(before);
    if (described) name = isVariant(after) || letterCount(after) === 0 ? quoted[1] : `${quoted[1]} ${after.trim()}`;
  }
  return name.replace(/^[\s.·…:_|/]+|[\s·…:_|/(」』】》-]+$|\.{2,}$/g, "");
}

export const isQuoted = (text) => /[「『【《«]|[」』】》»]$/.test(text);

/** Whether text beside a price says which version it is for. Small type is often misread, so one telling word will do. */
export const isVariant = (text) =>
  letterCount(text) > 0 &&
  (VARIANT.test(text.replace(/^[※・]|[:\s]+$/g, "").trim()) ||
    (letterCount(text) <= 6 && /版の?$|^紙[+]|のみ$|^DL|電子$|付き$/.test(text.trim())));

/** How many letters of 会場頒価 or the like a short run of kanji holds. Such small type is often half misread. */
export const priceLabelLetters = (text) =>
  /^(?:[\p{Script=Han}\P{L}]{1,5}|.?(?:会場|頒布)[頒価].{0,2})$/u.test(text.trim())
    ? (text.match(/^会|会(?=[場场])|[場场頒颁布価值値格]/g)?.length ?? 0)
    : 0;

/** Text beside a price, without words such as 会場頒価 that only say that it is one. */
export const withoutPriceLabel = (text) =>
  text.replace(new RegExp(`(?:(?:${PRICE_LABEL.source}|¥)[\\s:]*)+$`, "iu"), "").trim();

function isSpec(text) {
  const rest = letterCount(text.replace(SPEC_OR_WORD, ""));
  const found = text.search(SPEC);
  if (found < 0) return false;
  const leads = letterCount(text.slice(0, found)) < 2;
  return rest < 2 || (leads && !GOODS.test(text) && !SET.test(text));
}

const KINDS = [
  ["noise", (text) => (!/\p{L}/u.test(text) && !/^\d{4}$/.test(text)) || /00円|¥\d/.test(text)],
  ["badge", (text) => BADGE.test(text)],
  ["heading", (text) => HEADING.test(text)],
  ["spec", isSpec],
  ["space", (text) => SPACE_NUMBER.test(text)],
  ["label", (text) => letterCount(text.replace(PRICE_LABEL, "")) === 0],
  ["event", (text) => CONTACT.test(text) || (EVENT_DETAILS.test(text) && !SET.test(text) && !/本|新刊/.test(text))],
  ["notice", (text) => NOTICE.test(text) && !isQuoted(text)],
  ["bullet", (text) => BULLET.test(text)],
  ["aside", (text) => ASIDE.test(text) || letterCount(text.replace(SPEC_OR_WORD, "")) === 0],
  ["prose", (text) => PROSE.test(text) && letterCount(text) > 6],
  ["pairing", (text) => PAIRING.test(text)],
];

/** One of the kinds above, or "title" for anything that could be a name. */
export const kindOf = (text) => KINDS.find(([, matches]) => matches(text))?.[0] ?? "title";
