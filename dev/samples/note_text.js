import {pickInteger, pickItem} from '../../src/utils/sampling';
import {NOTE_SENTENCES} from './sample_text';

const FIXED_SENTENCE_RATE = 0.1;

// The phrases mix scripts, character widths, old kanji forms and emoji, as typed notes do.
// prettier-ignore
const OPENINGS = [
  '先月から', '去年の秋ごろ', 'このところ', '年明けに', '夏休みのあいだ', '連休のあと',
  '前回の鑑定のあと', '誕生日をきっかけに', '２週間ほど前', '久しぶりに', '思い切って', '昨夜も',
];
// prettier-ignore
const PEOPLE = [
  'お母さま', 'ご主人', '妹さん', '義理のお父さま', '職場の先輩', '取引先の齋藤さん', '高校の同級生',
  '長男', '新しいマネージャー', '幼なじみ', '税理士の渡邊さん', 'ヨガの先生', '婚約者', '町内会の髙田さん',
];
// prettier-ignore
const TOPICS = [
  '転職', '住宅ローンの借り換え', '海外留学', '相続の手続き', 'オンラインショップの開設', '親の介護',
  '結婚式の日取り', 'ＳＮＳでの発信', '中学受験', '部署の異動', 'ﾏﾝｼｮﾝの購入', '健康診断の結果', '副業',
  'Webデザインの講座', '北海道への移住', 'お店の屋号', '子どもの名づけ', '退職後の暮らし', 'NISAの積み立て',
  '契約の更新',
];
// prettier-ignore
const ACTIONS = [
  'について話し合い', 'のことで意見が分かれ', 'の資料を集め', 'を見直し', 'の計画を立て',
  'をめぐって口論になり', 'の費用を調べ', 'について電話で相談し', 'を検討し', 'の準備を始め',
];
// prettier-ignore
const OUTCOMES = [
  '気持ちが軽くなったという。', '結論は持ち越しになった。', 'よく眠れない日が続いている。',
  '前向きに進めることにした😊', '不安のほうが大きいようだ。', '節分までは待つと決めた。\n',
  '自信がついてきた様子！', 'もう一度考えたいとのこと。', '「やっと決心できた」と笑っていた。',
  '流年との関係を気にしている。', '焦らないよう伝えた。\n', '次の一歩が見えてきた。',
];

/** Returns one of several million sentences. */
function buildNoteSentence(random) {
  const pickPhrase = phrases => pickItem(random, phrases);
  if (random() < FIXED_SENTENCE_RATE) {
    return pickPhrase(NOTE_SENTENCES);
  }
  const date = `${1 + pickInteger(random, 12)}月${1 + pickInteger(random, 28)}日に`;
  const opening = pickPhrase([...OPENINGS, date]);
  return `${opening}${pickPhrase(PEOPLE)}と${pickPhrase(TOPICS)}${pickPhrase(ACTIONS)}、${pickPhrase(OUTCOMES)}`;
}

/** Returns a note of `length` UTF-16 code units. */
export function buildNoteText(random, length) {
  let text = '';
  while (text.length < length) {
    text += buildNoteSentence(random);
  }
  const splitsSurrogatePair = text.codePointAt(length - 1) > 0xffff;
  return splitsSurrogatePair
    ? `${text.slice(0, length - 1)}。`
    : text.slice(0, length);
}
