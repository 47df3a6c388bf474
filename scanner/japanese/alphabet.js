// What the Japanese layer can say about one step along a line. The order is that of its outputs.

const range = (first, last) =>
  Array.from({ length: last.codePointAt(0) - first.codePointAt(0) + 1 }, (_, index) =>
    String.fromCodePoint(first.codePointAt(0) + index),
  );

export const HIRAGANA = range("ぁ", "ん").filter((letter) => !"ゎゐゑ".includes(letter));
export const KATAKANA = [...range("ァ", "ヴ").filter((letter) => !"ヮヰヱ".includes(letter)), "ー"];
export const MARKS = [..."¥円〇々・、。「」『』【】〜※★♪♡●■◆→×…①②③④⑤⑥"];

/** Everyday kanji that PP-OCR lacks, or misreads even in clean type. */
export const KANJI = [
  ..."唖姶穐悪葦鯵扱飴絢綾鮎袷闇囲異謂違遺磯壱稲鰯蔭隠鵜窺渦唄欝鰻噂餌叡営栄洩穎頴詠鋭駅謁閲榎厭焔縁薗鉛鴛塩汚",
  ..."襖鴬鴎岡沖穏仮価禍箇蝦嘩臥餓壊廻懐絵階鎧浬鈎嚇拡撹穫覚較額顎掛樫橿梶鰍潟渇轄鰹椛樺鞄竃鎌噛苅勧巻喚姦寛慣",
  ..."澗潅監緩缶観諌貫鑑陥舘巌翫贋頑願幾揮棄規飢騎亀戯擬犠祇蟻誼議詰宮窮糾拠挙鋸兇彊況矯脅蕎郷饗驚尭暁粁僅欽緊",
  ..."倶駆駈駒櫛釧轡窪隈粂繰鍬勲薫傾珪恵掲渓経継繋罫荊蛍詣頚傑倹剣圏堅憲懸検権牽硯絹県謙険顕験鹸厳絃諺戸袴菰誇",
  ..."鈷呉娯檎誤倖効広紘絞鉱砿閤項轟麹穀鵠獄甑狛込頃墾懇梱紺査瑳詐債採歳済災砕斎剤冴堺榊咲埼碕搾柵桜鮭笹冊拶雑",
  ..."皐鯖錆鮫桟讃賛斬暫姉屍糸紙詞諮歯児璽蒔鴫軸宍雫実蔀篠偲縞舎捨杓釈錫腫呪綬収繍蒐襲讐週従渋獣縦銃粛楯準緒藷",
  ..."諸鋤償嘗奨渉衝訟証詔詳賞醤鉦鍾乗剰壌嬢擾浄畳穣譲醸錠埴燭蝕審紳塵尋靭笥諏須酢図粋酔錐錘髄趨雛椙頗裾摺瀬畝",
  ..."棲斉隻積績責跡蹟摂戦栴繊羨詮賎遷漸繕糎岨曽疎礎訴遡喪惣捜掃挿掻巣痩窓総綜聡蒼鎗騒増臓蔵側則賊続揃遜詑柁楕",
  ..."駄騨貸隊鯛滝瀧択沢託鐸濁凧蛸竪辿鱈誰単嘆歎箪綻誕鍛団弾談値恥遅馳註酎鋳駐樗瀦苧貯帳庁弔彫徴懲聴脹諜銚捗賃",
  ..."墜鎚塚栂槻漬辻蔦綴鍔潰壷嬬紬偵貞禎締諦逓釘敵鏑轍纏転顛伝澱兎妬賭鍍嶋梼蕩討謄鐙闘働銅峠鴇涜禿篤読栃鳶瀞噸",
  ..."惇呑曇鈍凪薙謎灘楢縄畷軟弐匂賑韮認禰撚廼埜嚢悩脳膿覗覇罵俳廃拝敗盃輩楳狽売蝿矧萩縛駁硲筈櫨畑畠鉢溌発醗罰",
  ..."抜鳩噺塙氾汎範釆煩頒晩緋罷誹樋毘柊疋髭畢姫紐謬氷評廟錨鋲鰭瀕貧頻冨賦撫蕪蕗淵払仏鮒噴墳憤奮糞紛雰併塀幣並",
  ..."閉頁別箆変編辺弁舗歩輔倣砲鋒飽謀鉾頬僕撲釦毎槙鮪柾鱒桝俣侭繭麿満岬湊脈粍霧鵡鳴姪牝滅綿緬儲黙杢戻籾貰匁訳",
  ..."躍薮鑓癒諭憂湧猶遊輿預傭揺擁窯謡慾頼欄濫覧裏陸葎竜侶慮虜涼猟稜糧諒遼領燐隣鱗瑠塁涙隷霊齢暦歴憐漣煉簾練錬",
  ..."呂魯櫓賂労婁篭聾蝋録論賄脇枠鷲亙鰐詫椀愛圧虻維飲陰韻吋烏迂碓臼厩閏運荏嬰衛艶華過凱骸殻確喝鴨刈幹歓漢環艦",
  ..."関韓顔伎帰気貴義喫杵級禦協喬橋鏡極衿沓祁係啓畦軽鶏鯨決結訣見賢鍵減舷庫雇碁佼綱鋼鴻黒砦載際財鷺撮薩皿傘産",
  ..."獅誌時自謝終蹴輯酋竣駿旬処娼焼紹飾腎帥衰菅碩窃説舛薦選銭銑噌曾叢倉贈舵対帯態鷹達窒喋張牒勅鎮掴釣鶴碇鉄菟",
  ..."島東棟統胴徳椴酉頓鍋馴難入祢捻髪閥販賓膚楓葺複瞥遍穂峯庖訪豊鵬紡迄巳稔夢椋麺餅悶爺薬揖誘曜楊様陽養絡嵐藍",
  ..."裡両緑臨令伶怜聯藁絆綺薔薇檸檬琥珀煌翔凛燈蝶嘘〆",
];

/** Outputs that name no letter: between letters, or on one that PP-OCR reads itself. */
export const [GAP, NARROW_LETTER, OTHER_KANJI] = [0, 1, 2];
export const ALPHABET = ["", "", "", ...HIRAGANA, ...KATAKANA, ...MARKS, ...KANJI];

/** The kanji of the first level of JIS X 0208. PP-OCR knows thousands more that Japanese never uses. */
export function everydayKanji() {
  const [first, last] = [0x889f, 0x9872];
  const codes = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  const decoder = new TextDecoder("shift_jis");
  return codes
    .map((code) => decoder.decode(Uint8Array.of(code >> 8, code & 0xff)))
    .filter((text) => /^\p{Script=Han}$/u.test(text));
}
