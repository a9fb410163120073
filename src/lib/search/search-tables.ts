/** Each pair is a character and the one that it folds to. */
export const CHARACTER_PAIRS = [
  // Kana that sound alike, small kana, and kanji that stand for a particle.
  'づず ぢじ をお ゐい ゑえ ぁあ ぃい ぅう ぇえ ぉお っつ ゃや ゅゆ ょよ ゎわ ゕが ゖが 之の 乃の',
  // Old and variant kanji.
  '鹽塩 竈釜 竃釜 氣気 國国 嚴厳 嶋島 嶌島 彌弥 與与 體体 眞真 淺浅 驒騨 髙高 雜雑 篭籠 曾曽 賣売 兒児',
  '嶽岳 瀧滝 龍竜 峯峰 﨑崎 禰祢 邇迩 藏蔵 廣広 濱浜 縣県 德徳 豐豊 讚讃 壹壱 對対 總総 豫予 藝芸 攝摂',
  '應応 穗穂 淸清 瀨瀬 彥彦 稻稲 狹狭 齋斎 斉斎 戔盞 奘弉 冊冉 祗祇 耜鋤 筥箱 坐座',
  // The compatibility ideographs of 神, 社, 祖, 都, 福 and 海, escaped because editors normalise them.
  '\uFA19神 \uFA4C社 \uFA50祖 \uFA26都 \uFA1B福 \uFA45海',
].flatMap((row) => row.split(' '));

/** The hiragana for U+FF66 (ｦ) to U+FF9D (ﾝ), in code point order. */
export const HALF_WIDTH_KANA_READINGS =
  'をぁぃぅぇぉゃゅょっーあいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわん';

/**
 * Each row names one deity, without honorifics. Deities that share a reading in the catalogue are linked already,
 * so a row adds only other readings, other names, and spellings that the catalogue lacks.
 */
export const DEITY_SYNONYMS = [
  'あまてらす 天照 天照皇 あまてらしますすめおおみかみのみたま おおひるめのむち',
  'あじすきたかひこね 阿遅鉏高日子根',
  'あめのうずめ 天宇受売',
  'あめのこやね 天児屋',
  'いざなぎ いざなき 伊耶那岐',
  'いざなみ 伊邪那美 伊耶那美',
  'いちきしまひめ 市寸島比売',
  'おうじんてんのう ほんだわけ ほむたわけ 品陀和気 はちまん',
  'おおくにぬし おおなむち おおなむぢ おおあなむち 大穴牟遅',
  'おおやまつみ おおやまづみ 大山津見',
  'くしなだひめ くしいなだひめ いなだひめ 櫛名田比売 櫛稲田姫',
  'ことしろぬし 事代主 やえことしろぬし つみはやえことしろぬし',
  'このはなさくやひめ このはなのさくやひめ 木花咲耶姫',
  'さるたひこ さるだひこ 猿田毘古',
  'じんぐうこうごう おきながたらしひめ 息長帯比売 息長足姫',
  'すくなひこな すくなびこな 少名毘古那',
  'すさのお 建速須佐之男',
  'たけのうちのすくね たけうちのすくね 建内宿禰',
  'たけみかづち 建御雷 建御雷之男',
  'ににぎ 邇邇芸 あまつひだかひこほのににぎ',
  'ひこほほでみ 山幸彦 あまつひだかひこほほでみ',
  'やまとたける 倭建',
].map((row) => row.split(' '));

/** The areas that people plan trips by, which are not regions of the catalogue. */
export const TRAVEL_AREAS = [
  { name: '甲信越', reading: 'こうしんえつ', prefectures: ['山梨県', '長野県', '新潟県'] },
  { name: '北陸', reading: 'ほくりく', prefectures: ['新潟県', '富山県', '石川県', '福井県'] },
  { name: '東海', reading: 'とうかい', prefectures: ['岐阜県', '静岡県', '愛知県', '三重県'] },
  { name: '関西', reading: 'かんさい', prefectures: ['滋賀県', '京都府', '大阪府', '兵庫県', '奈良県', '和歌山県'] },
  { name: '山陰', reading: 'さんいん', prefectures: ['鳥取県', '島根県'] },
  { name: '山陽', reading: 'さんよう', prefectures: ['岡山県', '広島県', '山口県'] },
];

/** The catalogue has no reading for a prefecture. */
export const PREFECTURE_READINGS: Record<string, string> = {
  北海道: 'ほっかいどう',
  青森県: 'あおもりけん',
  岩手県: 'いわてけん',
  宮城県: 'みやぎけん',
  山形県: 'やまがたけん',
  福島県: 'ふくしまけん',
  茨城県: 'いばらきけん',
  栃木県: 'とちぎけん',
  群馬県: 'ぐんまけん',
  埼玉県: 'さいたまけん',
  千葉県: 'ちばけん',
  神奈川県: 'かながわけん',
  新潟県: 'にいがたけん',
  富山県: 'とやまけん',
  石川県: 'いしかわけん',
  福井県: 'ふくいけん',
  山梨県: 'やまなしけん',
  長野県: 'ながのけん',
  岐阜県: 'ぎふけん',
  静岡県: 'しずおかけん',
  愛知県: 'あいちけん',
  三重県: 'みえけん',
  滋賀県: 'しがけん',
  京都府: 'きょうとふ',
  大阪府: 'おおさかふ',
  兵庫県: 'ひょうごけん',
  奈良県: 'ならけん',
  和歌山県: 'わかやまけん',
  鳥取県: 'とっとりけん',
  島根県: 'しまねけん',
  岡山県: 'おかやまけん',
  広島県: 'ひろしまけん',
  山口県: 'やまぐちけん',
  徳島県: 'とくしまけん',
  香川県: 'かがわけん',
  愛媛県: 'えひめけん',
  高知県: 'こうちけん',
  福岡県: 'ふくおかけん',
  佐賀県: 'さがけん',
  長崎県: 'ながさきけん',
  熊本県: 'くまもとけん',
  大分県: 'おおいたけん',
  宮崎県: 'みやざきけん',
  鹿児島県: 'かごしまけん',
  沖縄県: 'おきなわけん',
};
