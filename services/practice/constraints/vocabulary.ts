import { joinWords } from './patterns';

/** A noun that means an option: "option B", "选项B". */
export const OPTION_NOUN = joinWords({
  en: 'options?|choices?|answers?|alternatives?|distractors?',
  zh: '选项|選項|答案|选择项|選擇項',
  vi: 'đáp án|phương án|lựa chọn|câu trả lời',
  id: 'pilihan(?:nya)?|opsi|jawaban(?:nya)?',
});

/** A noun that may mean an option or a part of the stem: "all statements", "各项". */
export const ITEM_NOUN = joinWords({
  en: 'statements?|responses?|items?|ones?',
  zh: '说法|說法|表述|叙述|敘述|描述|观点|觀點|情况|情況|项|項',
  vi: 'câu|ý kiến|ý|phát biểu|nhận định|trường hợp',
  id: 'pernyataan',
});

/** A word that judges an option: "B is correct", "B错误". */
export const VERDICT = joinWords({
  en: '(?:in)?correct|right|wrong|(?:un)?true|false|(?:in)?valid|(?:in)?accurate',
  zh: '正确|正確|准确|準確|错误|錯誤|[有无]误|[有無]誤|对|對|错|錯',
  vi: 'đúng|sai|chính xác',
  id: 'benar|betul|salah|tepat|keliru',
});

/** A word that joins the members of a list: "A and B", "A和B". */
export const CONJUNCTION = joinWords({
  en: 'and/or|and|or|nor|plus|as well as',
  zh: '以及|或者|和|与|與|及|或|跟',
  vi: 'và|hoặc|hay|lẫn|với',
  id: 'dan|atau|maupun|serta',
});

/** A verb that links a subject to its verdict: "B is correct", "答案为B". */
export const COPULA = joinWords({
  en: "(?:is|are|was|were)(?:n['’]t)?|(?:would|must|should|will|can|cannot|can['’]t|could|may) be|seems?",
  zh: '是|为|為|有',
  vi: 'là',
  id: 'adalah|ialah|yaitu|merupakan',
});

/** A word that qualifies a verdict: "are both wrong", "均不正确". */
export const MODIFIER = joinWords({
  en: 'both|all|also|not|only|the|most|clearly|obviously|partly|therefore|thus',
  zh: '都|均|皆|也|才|不|非|最|完全|全部|全|明显|明顯|显然|顯然|应该|應該|应|應|的',
  vi: 'đều|cũng|không|chưa|chỉ',
  id: 'juga|tidak|kurang|bukan|yang|paling|hanya|saja|sama-sama',
});

/** A word that covers all of the other options or none of them: "Neither", "都不是". */
export const QUANTIFIER = joinWords({
  en: 'all|none|both|neither|either|any|each|every(?:thing)?|others?',
  zh: '都|均|皆|全部|全(?=[对對错錯是不选選正])|所有|其[他它余餘]|兼而有之|[两兩二三四]者',
  vi: 'tất cả|cả|đều|mọi',
  id: 'semua(?:nya)?|seluruh(?:nya)?|(?:ke)?dua-duanya|ke(?:dua|tiga|empat)(?:nya|(?= jawaban| pilihan))|lainnya',
});

/** A word that points to the text before or after it: "the above", "上述". */
export const DIRECTION = joinWords({
  en: 'above|below|following|preceding|previous|foregoing|aforementioned',
  zh: '以上|上述|上列|上面|前述|前面|以下|下列|下述|下面',
  vi: 'trên|dưới',
  id: 'di ?atas|di ?bawah|tersebut|berikut',
});

/** A word that defines one option by another: "all except A", "同A". */
export const RELATION = joinWords({
  en: 'except|excluding|besides|but|other than|apart from|same as|opposite of|unlike',
  zh: '除了|除|相同|相反|同',
  vi: 'ngoại trừ|trừ|giống',
  id: 'kecuali|selain|sama dengan',
});

/** The words for each number of options that a text can count. */
export const COUNT_WORDS = [
  { count: 2, source: joinWords({ en: 'two', zh: '[2两兩二]', vi: 'hai', id: '(?:ke)?dua' }) },
  { count: 3, source: joinWords({ en: 'three', zh: '[3三]', vi: 'ba', id: '(?:ke)?tiga' }) },
  { count: 4, source: joinWords({ en: 'four', zh: '[4四]', vi: 'bốn', id: '(?:ke)?empat' }) },
  { count: 5, source: joinWords({ en: 'five', zh: '[5五]', vi: 'năm', id: '(?:ke)?lima' }) },
];

export const COUNT = `(?:${COUNT_WORDS.map(({ source }) => source).join('|')})`;
