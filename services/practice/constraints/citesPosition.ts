import { normalizeOption } from './normalizeText';
import { compileAlternatives } from './patterns';

const EN_ORDINAL = '(?:first|second|third|fourth|fifth|sixth|last|1st|2nd|3rd|[4-8]th)';
const EN_RELATIVE = '(?:previous|preceding|next|top|bottom|middle|former|latter|penultimate)';
const EN_COUNT = '(?: (?:two|three|four|[2-4]))?';
const EN_NOUN = '(?:option|choice|answer|alternative)';
const ZH_NUMBER = '[一二两兩三四五六七八1-8]';
const ZH_POSITION = `(?:第${ZH_NUMBER}|最[后後]${ZH_NUMBER}?|[前后後]面?${ZH_NUMBER}|(?<!以)[上下]一)`;
const VI_NOUN = '(?:đáp án|phương án|lựa chọn|câu trả lời)';
const VI_POSITION = '(?:đầu|cuối|thứ (?:nhất|hai|ba|tư|năm|[1-8]))';
const ID_POSITION = '(?:pertama|kedua|ketiga|keempat|kelima|terakhir|sebelumnya|ke-?[1-8])';

/** Every match of OPTION_POSITION contains one of these. Full-width and decomposed letters always pass. */
const OPTION_POSITION_HINT =
  /option|choice|answer|alternative|above|previous|(?:but|except) the|[项項案\u0300-\u0323ａ-ｚ]|同上|án|chọn|lời|như trên|pilihan|opsi|jawaban/i;

const OPTION_POSITION = compileAlternatives([
  `\\b(?:${EN_ORDINAL}|${EN_RELATIVE})${EN_COUNT} ${EN_NOUN}s?\\b`, // the last two choices
  '\\bfinal (?:option|choice)\\b', // the final option
  `\\b${EN_NOUN}s? (?:number |no\\. ?|[#(])?(?:[1-8]|one|two|three|four)\\b(?![.,][0-9]| of | questions?)`, // option 2
  `\\bthe ${EN_NOUN} (?:directly |just )?above\\b`, // the option above
  '\\bsame as (?:the )?(?:above|previous)(?:$|[,;]| but| except| with| one)|^as above', // same as above
  `\\b(?:but|except) the ${EN_ORDINAL}${EN_COUNT}(?: one)?$`, // all but the first
  `${ZH_POSITION}[个個]?(?:选项|選項|答案)`, // 第二个选项
  `(?<![条條款的列])${ZH_POSITION}[项項](?![目和])`, // 前两项, but not the legal citation 第八条第二项
  '(?:选项|選項) ?\\(?(?:[1-8](?![0-9])|[一二三四](?![个個项項定般致样樣起直共]))', // 选项2
  '^同上(?![级級海])|^như trên', // 同上
  `${VI_NOUN} (?:${VI_POSITION}(?! tư)|(?:số )?[1-8](?![0-9]))`, // đáp án đầu tiên
  `\\b(?:pilihan|opsi|jawaban) (?:yang )?(?:${ID_POSITION}|(?:nomor )?[1-8])\\b`, // pilihan kedua
]);

/** Every match of IMPLIED_POSITION contains one of these. */
const IMPLIED_POSITION_HINT =
  /first|second|third|fourth|fifth|sixth|last|[个個种種句者]|đầu|cuối|thứ|yang|pernyataan/i;

const IMPLIED_POSITION = compileAlternatives([
  `\\b${EN_ORDINAL}${EN_COUNT} (?:statement|response)s?\\b`, // the second statement
  `\\bthe ${EN_ORDINAL}${EN_COUNT}(?: ones?)? (?:is|are|was|were)\\b`, // the first two are wrong
  `\\bthe ${EN_ORDINAL} (?:one|two|three)(?:$|[,.;]| [a-z]+s (?:the|an?) )`, // so pick the last one
  `${ZH_POSITION}[个個种種句者](?:说法|說法|表述|[都均是不]{0,3}(?:正[确確]|[错錯]|[对對](?:$|[,;。的])))`, // 第二种说法
  `(?:^|\\s)(?:ý|câu|phát biểu) ${VI_POSITION}`, // ý thứ hai
  `\\bpernyataan ${ID_POSITION}|\\byang ${ID_POSITION} (?:benar|salah)`, // pernyataan kedua
]);

/** True when text refers to an option by its position: "the first option", "option 2", "前两项". */
export function citesPosition(text: string): boolean {
  return OPTION_POSITION_HINT.test(text) && OPTION_POSITION.test(normalizeOption(text));
}

/** True when explanation has an ordinal that may mean an option, as in "the first two are wrong". */
export function impliesPosition(explanation: string): boolean {
  return IMPLIED_POSITION_HINT.test(explanation) && IMPLIED_POSITION.test(normalizeOption(explanation));
}
