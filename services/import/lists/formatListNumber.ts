const LATIN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ROMAN_DIGITS = [
  ['', 'M', 'MM', 'MMM'],
  ['', 'C', 'CC', 'CCC', 'CD', 'D', 'DC', 'DCC', 'DCCC', 'CM'],
  ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX', 'XC'],
  ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'],
];

/** The largest Roman numeral. Larger values are written in decimal in every format. */
const MAX_FORMATTED_VALUE = 3999;

type Formatter = (value: number) => string;

function getFourDigits(value: number): number[] {
  return String(value).padStart(4, '0').split('').map(Number);
}

/** Word continues after Z with AA, BB, CC. */
function formatLetter(value: number): string {
  return LATIN_LETTERS[(value - 1) % LATIN_LETTERS.length].repeat(Math.ceil(value / LATIN_LETTERS.length));
}

function formatRoman(value: number): string {
  return getFourDigits(value)
    .map((digit, index) => ROMAN_DIGITS[index][digit])
    .join('');
}

function formatChinese(value: number, numerals: string, units: string): string {
  return getFourDigits(value)
    .map((digit, index) => (digit === 0 ? '零' : numerals[digit - 1] + units.charAt(index)))
    .join('')
    .replace(/^零+|零+$|零(?=零)/g, '')
    .replace(/^一十/, '十');
}

function formatChineseCounting(value: number): string {
  return formatChinese(value, '一二三四五六七八九', '千百十');
}

function createDigitFormatter(digits: string): Formatter {
  return (value) => String(value).replace(/\d/g, (digit) => digits[Number(digit)]);
}

function createSequenceFormatter(sequence: string): Formatter {
  return (value) => sequence[value - 1] ?? String(value);
}

/** Keyed by the names of ST_NumberFormat in ECMA-376. */
const FORMATTERS = new Map<string, Formatter>([
  ['upperLetter', formatLetter],
  ['lowerLetter', (value) => formatLetter(value).toLowerCase()],
  ['upperRoman', formatRoman],
  ['lowerRoman', (value) => formatRoman(value).toLowerCase()],
  ['decimalZero', (value) => String(value).padStart(2, '0')],
  ['decimalFullWidth', createDigitFormatter('０１２３４５６７８９')],
  ['decimalEnclosedCircle', createSequenceFormatter('①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳')],
  ['decimalEnclosedCircleChinese', createSequenceFormatter('①②③④⑤⑥⑦⑧⑨⑩')],
  ['decimalEnclosedFullstop', (value) => `${value}.`],
  ['decimalEnclosedParen', (value) => `(${value})`],
  ['chineseCounting', formatChineseCounting],
  ['chineseCountingThousand', formatChineseCounting],
  ['japaneseCounting', formatChineseCounting],
  ['taiwaneseCounting', formatChineseCounting],
  ['taiwaneseCountingThousand', formatChineseCounting],
  ['chineseLegalSimplified', (value) => formatChinese(value, '壹贰叁肆伍陆柒捌玖', '仟佰拾')],
  ['ideographDigital', createDigitFormatter('〇一二三四五六七八九')],
  ['ideographTraditional', createSequenceFormatter('甲乙丙丁戊己庚辛壬癸')],
  ['ideographZodiac', createSequenceFormatter('子丑寅卯辰巳午未申酉戌亥')],
]);

/** Writes value in numberFormat. A format that has no formatter gives decimal digits. */
export function formatListNumber(value: number, numberFormat: string): string {
  if (numberFormat === 'none' || numberFormat === 'bullet') return '';
  const formatValue = FORMATTERS.get(numberFormat);
  return formatValue && value >= 1 && value <= MAX_FORMATTED_VALUE ? formatValue(value) : String(value);
}
