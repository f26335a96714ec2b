import { createPhraseMatcher } from './createPhraseMatcher';

const EN_ORDINAL = '(?:first|second|third|fourth|fifth|sixth|last|1st|2nd|3rd|[4-8]th)';
const EN_RELATIVE = '(?:previous|preceding|next|top|bottom|middle|former|latter|penultimate)';
const EN_COUNT = '(?: (?:two|three|four|[2-4]))?';
const EN_NOUN = '(?:option|choice|answer|alternative)';
const ZH_NUMBER = '[一二两兩三四五六七八1-8]';
const ZH_POSITION = `(?:第${ZH_NUMBER}(?:[、,和]?${ZH_NUMBER}){0,3}|最[后後]${ZH_NUMBER}?|[前后後]面?${ZH_NUMBER}|(?<!以)[上下]一)`;
const VI_NOUN = '(?:đáp án|phương án|lựa chọn|câu trả lời)';
const VI_POSITION = '(?:đầu|cuối|thứ (?:nhất|hai|ba|tư|năm|[1-8]))';
const ID_POSITION = '(?:pertama|kedua|ketiga|keempat|kelima|terakhir|sebelumnya|ke-?[1-8])';

/** "Both the first and the second" */
const ORDINAL_LIST = new RegExp(
  `^(?:(?:both|n?either|only) )?(?:the )?${EN_ORDINAL}` +
    `(?:(?:,|,? (?:and|n?or|&)) (?:the )?${EN_ORDINAL}){1,3}(?:\\.?$| (?:only|are|is|ones?)\\b)`,
);

/** True when folded text refers to an option by its position: "the first option", "option 2", "前两项". */
export const citesPosition = createPhraseMatcher([
  {
    precheck:
      /\b(?=[a-p])(?:option|choice|a(?:nswer(?<!(?:the|correct) answer(?= is))|lternative|bove)|previous|but\s+the|except)/,
    phrases: [
      `\\b${EN_NOUN}s?\\b(?<=\\b(?:${EN_ORDINAL}|${EN_RELATIVE})${EN_COUNT} \\w+)(?<!first choice(?= of| for| drug))`, // the last two choices
      `\\b${EN_NOUN}s? (?:number |no\\. ?|[#(])?(?:[1-8]|one|two|three|four)\\b(?![.,][0-9]| of | questions?)`, // option 2
      `\\bthe (?:final option|${EN_NOUN} (?:directly |just )?above)\\b`, // the option above
      '\\bas(?<=^as|same as) (?:the )?(?:above|previous)(?:$|[,;]| but| except| with| one)', // same as above
      `\\b(?:but|except) the ${EN_ORDINAL}${EN_COUNT}(?: one)?$`, // all but the first
    ],
  },
  {
    precheck: /[项項案](?:(?<=[一二两兩三四五六七八1-8个個后後].?.)|\s*[(（]?[一二三四1-8])|同上/,
    phrases: [
      `(?:选项|選項|答案)(?<=${ZH_POSITION}[个個]?..)`, // 第二个选项
      `[项項](?<=(?<![的列]|[条條款][^,;。]{0,16})${ZH_POSITION}.)(?![目和])`, // 前两项, but not the legal citation 第八条第二项
      '[选選][项項] ?\\(?(?:[1-8](?![0-9])|[一二三四](?![个個项項定般致样樣起直共]))', // 选项2
      '^同上(?![级級海])', // 同上
    ],
  },
  {
    precheck: /[đọờư]|\b(?=[jop])(?:pilihan|opsi|jawaban)/,
    phrases: [
      `${VI_NOUN} (?:${VI_POSITION}(?! tư)|(?:số )?[1-8](?![0-9]))|^như trên`, // đáp án đầu tiên
      `\\b(?:pilihan|opsi|jawaban) (?:yang )?(?:${ID_POSITION}|(?:nomor )?[1-8])\\b`, // pilihan kedua
    ],
  },
]);

/** True when a folded explanation has an ordinal that may mean an option, as in "the first two are wrong". */
export const impliesPosition = createPhraseMatcher([
  {
    precheck:
      /\b(?:first|second|third|fourth|fifth|sixth|[1-8][a-z]{2}|last|next|previous|former|latter|above|be(?:low|fore)|after)\b/,
    phrases: [
      `\\b${EN_ORDINAL}${EN_COUNT} (?:statement|response)s?\\b`, // the second statement
      `\\bthe ${EN_ORDINAL}${EN_COUNT}(?: ones?)? (?:is|are|was|were)\\b`, // the first two are wrong
      `\\bthe ${EN_ORDINAL} (?:one|two|three)(?:$|[,.;]| [a-z]+s (?:the|an?) )`, // so pick the last one
      '\\bthe (?:next|previous) one(?:$|[,.;]| is| are)', // the next one is wrong
      '\\bthe (?:former|latter) is (?:correct|right|wrong|incorrect)', // the latter is correct
      '\\b(?:above|below|before|after) (?:option|choice) ', // everything after option B
    ],
  },
  {
    precheck: /[个個种種句者](?<=[一二两兩三四五六七八1-8后後].)/,
    phrases: [
      `${ZH_POSITION}[个個种種句者](?:说法|說法|表述|[都均是不]{0,3}(?:正[确確]|[错錯]|[对對](?:$|[,;。的])))`, // 第二种说法
    ],
  },
  {
    precheck: /\s(?:đầu|cuối|thứ|pertama|ke(?!y)|terakhir|sebelumnya)/,
    phrases: [
      `(?:^|\\s)(?:ý|câu|phát biểu) ${VI_POSITION}`, // ý thứ hai
      `\\bpernyataan ${ID_POSITION}|\\byang ${ID_POSITION} (?:benar|salah)`, // pernyataan kedua
    ],
  },
]);

/** True when foldedOption is a list of ordinals, such as "First and second". */
export function isOrdinalList(foldedOption: string): boolean {
  return ORDINAL_LIST.test(foldedOption);
}
