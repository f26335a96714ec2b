import { normalizeOption } from './normalizeText';
import { compileAlternatives, createPrecheck } from './patterns';

const EN_ORDINAL = '(?:first|second|third|fourth|fifth|sixth|last|1st|2nd|3rd|[4-8]th)';
const EN_RELATIVE = '(?:previous|preceding|next|top|bottom|middle|former|latter|penultimate)';
const EN_COUNT = '(?: (?:two|three|four|[2-4]))?';
const EN_NOUN = '(?:option|choice|answer|alternative)';
const ZH_NUMBER = '[一二两兩三四五六七八1-8]';
const ZH_POSITION = `(?:第${ZH_NUMBER}(?:[、,和]?${ZH_NUMBER}){0,3}|最[后後]${ZH_NUMBER}?|[前后後]面?${ZH_NUMBER}|(?<!以)[上下]一)`;
const VI_NOUN = '(?:đáp án|phương án|lựa chọn|câu trả lời)';
const VI_POSITION = '(?:đầu|cuối|thứ (?:nhất|hai|ba|tư|năm|[1-8]))';
const ID_POSITION = '(?:pertama|kedua|ketiga|keempat|kelima|terakhir|sebelumnya|ke-?[1-8])';

const mayCitePosition = createPrecheck(
  'op[ts]i|a(?:nswer|lternative|bove)|choice|p(?:revious|ilihan)|but the|except|jawaban',
  '项項案同áọờư',
);

const OPTION_POSITION = compileAlternatives([
  `\\b(?:${EN_ORDINAL}|${EN_RELATIVE})${EN_COUNT} ${EN_NOUN}s?\\b(?<!first choice(?= (?:of|for|drug)))`, // the last two choices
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

const mayImplyPosition = createPrecheck(
  `${EN_ORDINAL}|next|previous|former|latter|option|choice|yang|pernyataan`,
  '第前后後ầốứ',
);

const IMPLIED_POSITION = compileAlternatives([
  `\\b${EN_ORDINAL}${EN_COUNT} (?:statement|response)s?\\b`, // the second statement
  `\\bthe ${EN_ORDINAL}${EN_COUNT}(?: ones?)? (?:is|are|was|were)\\b`, // the first two are wrong
  `\\bthe ${EN_ORDINAL} (?:one|two|three)(?:$|[,.;]| [a-z]+s (?:the|an?) )`, // so pick the last one
  '\\bthe (?:next|previous) one(?:$|[,.;]| is| are)', // the next one is wrong
  '\\bthe (?:former|latter) is (?:correct|right|wrong|incorrect)', // the latter is correct
  '\\b(?:above|below|before|after) (?:option|choice) ', // everything after option B
  `${ZH_POSITION}[个個种種句者](?:说法|說法|表述|[都均是不]{0,3}(?:正[确確]|[错錯]|[对對](?:$|[,;。的])))`, // 第二种说法
  `(?:^|\\s)(?:ý|câu|phát biểu) ${VI_POSITION}`, // ý thứ hai
  `\\bpernyataan ${ID_POSITION}|\\byang ${ID_POSITION} (?:benar|salah)`, // pernyataan kedua
]);

/** "Both the first and the second" */
const ORDINAL_LIST = new RegExp(
  `^(?:(?:both|n?either|only) )?(?:the )?${EN_ORDINAL}(?:(?:,|,? (?:and|n?or|&)) (?:the )?${EN_ORDINAL}){1,3}(?:\\.?$| (?:only|are|is|ones?)\\b)`,
  'i',
);

/** True when text refers to an option by its position: "the first option", "option 2", "前两项". */
export function citesPosition(text: string): boolean {
  return ORDINAL_LIST.test(text) || (mayCitePosition(text) && OPTION_POSITION.test(normalizeOption(text)));
}

/** True when explanation has an ordinal that may mean an option, as in "the first two are wrong". */
export function impliesPosition(explanation: string): boolean {
  return mayImplyPosition(explanation) && IMPLIED_POSITION.test(normalizeOption(explanation));
}
