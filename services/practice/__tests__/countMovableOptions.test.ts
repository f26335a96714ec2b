import { countMovableOptions } from '../countMovableOptions';

const ORDINARY_OPTIONS = ['iron', 'tin', 'zinc', 'lead'];

function countMovable(fields) {
  return countMovableOptions({
    type: 'single',
    stem: 'Which applies?',
    options: ORDINARY_OPTIONS,
    explanation: null,
    ...fields,
  });
}

function countWithLastOption(option, fields = {}) {
  return countMovable({ options: [...ORDINARY_OPTIONS.slice(0, 3), option], ...fields });
}

describe('question types', () => {
  it.each(['single', 'multiple'])('shuffles every option of a %s question', (type) => {
    expect(countMovable({ type })).toBe(4);
  });

  it('locks a true/false question', () => {
    expect(countMovable({ type: 'truefalse', options: ['True', 'False'] })).toBe(0);
  });
});

describe('options that refer to the others', () => {
  it.each([
    'All of the above',
    'none of these',
    'Neither',
    '以上都对',
    '上述说法均不正确',
    '都不是',
    '两者均可',
    '前三个选项都有',
    '所有选项都是',
    'Tất cả các đáp án trên',
    'Semua benar',
    'ALL OF THE ABOVE.',
    'Ａｌｌ　ｏｆ　ｔｈｅ　ａｂｏｖｅ',
    'All the above',
    'Above all',
    'None',
    'Both',
    'None of the mentioned',
    'All of the above metals conduct',
    'Either of above will do',
    'All three are correct',
    'Any two of the above',
    'No correct answer',
    'The first three options',
    'Other',
    '以上皆非',
    '以 上 都 对',
    '其余选项均错误',
    '以上選項均正確。',
    '以上三种方法都可以',
    '以上全错',
    '全部正确',
    '三者都有',
    '没有正确答案',
    '其他',
    'Cả ba ý trên đều đúng',
    'Tất cả đều sai',
    'Không có đáp án nào đúng',
    'Đáp án khác',
    'Semua jawaban di atas salah',
    'Tidak ada yang benar',
    'Bukan salah satu di atas',
  ])('pins a trailing %j', (option) => {
    expect(countWithLastOption(option)).toBe(3);
  });

  it('pins Vietnamese text with combining accents', () => {
    expect(countWithLastOption('Tất cả đều đúng'.normalize('NFD'))).toBe(3);
  });

  it('pins several trailing options', () => {
    expect(countMovable({ options: ['iron', 'tin', 'Both of the above', 'None of the above'] })).toBe(2);
  });

  it('locks when an ordinary option follows', () => {
    expect(countMovable({ options: ['iron', 'tin', 'Both of the above', 'zinc'] })).toBe(0);
  });

  it.each(['All of the following', 'None of the below', '以下都对'])('locks a leading %j', (option) => {
    expect(countMovable({ options: [option, 'iron', 'tin'] })).toBe(0);
  });

  it('locks when only one option could move', () => {
    expect(countMovable({ options: ['iron', 'None of the above'] })).toBe(0);
  });

  it.each([
    'Both of the above',
    'The first two',
    'The last two choices',
    'All but the first',
    'First and second',
    '第一、二项',
    'Same as above',
    '前两项都对',
    '以上两项',
    '后两项',
    '同上',
    'Cả hai ý trên',
  ])('locks %j, which covers only some of three options', (option) => {
    expect(countWithLastOption(option)).toBe(0);
  });
});

describe('citations of option letters', () => {
  it.each([
    'Both A and B',
    'neither (a) nor (b)',
    'A & C only',
    'A和B均正确',
    'A+B+C',
    'AB',
    'Cả A và B',
    'A dan B',
    'Both  a  and  b',
    'Ａ和Ｂ',
    'A、B、C都对',
    'A/B',
    'A-C',
    'A to C',
    'ABC均正確',
    'a, b, c',
    'A but not B',
    'Both A and B can be recycled',
    'A mixture of A and C',
    'Like option B, but faster',
    '选项B',
    'C项的反面',
    'All except A',
    'All of the above except C',
    'Same as B',
    '除A外都对',
    '与B相同',
    'Only B is correct',
    'A only',
    'A followed by B',
    'A and B cause rust',
    'Neither A nor B works',
    '既有A又有B',
    '同时满足A和B',
    'Ⓐ和Ⓑ',
    'A, B đều đúng',
    'Jawaban a dan c benar',
  ])('locks the option %j', (option) => {
    expect(countWithLastOption(option)).toBe(0);
  });

  it.each([
    'Unlike option A, which one floats?',
    'Unlike A, which one floats?',
    'If A is wrong, what remains?',
    'Which floats? A. iron B. tin C. zinc D. lead',
    'If choice (b) fails, what remains?',
    '与选项A相比，哪个更轻？',
    'Khác với phương án B, chất nào nổi?',
    'Which is denser than the first option?',
  ])('locks the stem %j', (stem) => {
    expect(countMovable({ stem })).toBe(0);
  });

  it('locks options that are only their own labels', () => {
    expect(countMovable({ options: ['A', 'B', 'C', 'D'] })).toBe(0);
  });

  it('locks when the stem defines only one of the cited letters', () => {
    expect(countWithLastOption('Both A and B contain it', { stem: 'Which has vitamin A?' })).toBe(0);
  });

  it('shuffles a sentence about letters that the stem defines', () => {
    expect(countWithLastOption('A and B are parallel', { stem: 'Lines A and B never meet.' })).toBe(4);
  });
});

describe('citations of option numbers', () => {
  it.each([
    'Both 1 and 2',
    '(1) and (3) only',
    '1和2都对',
    'All except 2',
    'Both 1 and 2 conduct heat',
    'Options 1 and 3',
  ])('locks %j when the stem lists no numbers', (option) => {
    expect(countWithLastOption(option)).toBe(0);
  });

  it.each([
    'Which hold? 1. Tin melts. 2. Iron rusts.',
    'Which hold? (1) Tin melts (2) Iron rusts',
    '①锡会熔化②铁会生锈',
    'Statement 1 says tin melts and statement 2 says iron rusts.',
  ])('shuffles "Both 1 and 2" under the stem %j', (stem) => {
    expect(countWithLastOption('Both 1 and 2', { stem })).toBe(4);
  });

  it('locks when the stem only mentions the numbers', () => {
    expect(countWithLastOption('Both 1 and 2', { stem: 'What weighs 1 or 2 grams?' })).toBe(0);
  });

  it('shuffles a sequence of values from the stem', () => {
    expect(countWithLastOption('3, 2, 1', { stem: 'Push 1, 2 and 3 and pop them.' })).toBe(4);
  });
});

describe('ordinary text that looks similar', () => {
  it.each([
    'Vitamin A and B',
    'Hepatitis B and C',
    'C language',
    'above average',
    '98% or above',
    'I and II only',
    '维生素A和B',
    'C语言',
    '三层以上',
    '①②③',
    'C',
    'C and C++',
    'A and B antigens',
    'A cell wall',
    'Company B',
    'max(a, b)',
    'E and F',
    'A and F',
    'bad',
    'Both 5 and 6',
    '2',
    '12',
    '1.2',
    '1/2',
    'Above',
    'No',
    'Not at all',
    'All mammals',
    'All of the memory',
    'Both ends are open',
    'Neither acid nor base',
    'The above code fails',
    'First in, first out',
    'A/D converter',
    '(1, 2)',
    '①和③',
    '完全不同',
    '以上海为中心',
    '县级以上各级政府',
    '半数以上',
    '所有权',
    '所有者',
    '首都',
    '平均',
    '两者成正比',
    '其他组织',
    'A、B两点重合',
    'Trên 50 tuổi',
    'Cả nước',
    'Tất cả học sinh',
    'Di atas meja',
    'Semua siswa',
  ])('shuffles the option %j', (option) => {
    expect(countWithLastOption(option)).toBe(4);
  });

  it.each([
    'Company A buys Company B. Who pays?',
    'Choose a metal.',
    'How do you answer a call?',
    'Which of the following options is right?',
    'What does the above code print?',
    '下列选项中，正确的是',
    'A项目的工期是',
    '数列的前三项是',
  ])('shuffles under the stem %j', (stem) => {
    expect(countMovable({ stem })).toBe(4);
  });
});

describe('explanations', () => {
  it.each([
    'A cell divides.',
    'It rusts. A thin coat is a cure.',
    'A 32-bit word holds it.',
    'A process waits, e.g. for e-mail.',
    'C++ and C-SCAN differ from a B-tree.',
    'A DC motor runs at 20 °C.',
    'Vitamin E is out of range.',
    'All of the above are metals.',
    '见章程第五条第二项、第六项。',
  ])('shuffles with %j, which has no option letter', (explanation) => {
    expect(countMovable({ explanation })).toBe(4);
  });

  it.each(['See option B.', 'the answer is B', 'B is correct', '故选B', 'B项', '选项A、C', '答案为AC'])(
    'shuffles with the explicit reference %j',
    (explanation) => {
      expect(countMovable({ explanation })).toBe(4);
    },
  );

  it.each([
    'Options A–C are metals.',
    'A-C are wrong.',
    'Options A to C are wrong.',
    'From option A through option C.',
    'A项至C项均错误',
  ])('locks with the range %j', (explanation) => {
    expect(countMovable({ explanation })).toBe(0);
  });

  it.each([
    'See (b).',
    'Vitamin C prevents scurvy.',
    'Vitamin B is correct.',
    'The answer is B cells.',
    'B is correct, unlike C.',
    'A describes rust, so B is correct.',
    'A wrongly assumes heat.',
    'A cannot melt.',
    'A best describes rust.',
    'Answer: A metal',
    'Unlike option A, B cells mature.',
    'C is a right angle.',
    'Options A and E are wrong.',
    'The answer is DC.',
    'A: hello. B: goodbye.',
    '故选C语言',
    'A对B的作用力更大',
    '故选Ⓑ',
    'A nói về sắt.',
    'A menjelaskan besi.',
  ])('locks with the unclear letter in %j', (explanation) => {
    expect(countMovable({ explanation })).toBe(0);
  });

  it.each([
    'The first option rusts.',
    'The last two choices are soft.',
    'Option 2 is soft.',
    'The first two are wrong.',
    'The answer is 3.',
    'Everything after option B is wrong.',
    '第二个选项正确',
    '前两项是金属',
    '最後一項錯誤',
    '第三种说法不成立',
    'Đáp án cuối cùng đúng.',
    'Pilihan kedua benar.',
  ])('locks with the positional reference %j', (explanation) => {
    expect(countMovable({ explanation })).toBe(0);
  });

  it('locks when the stem uses the cited letter as a term', () => {
    expect(countMovable({ stem: 'What does Company B sell?', explanation: 'B is correct.' })).toBe(0);
  });

  it('locks when an option uses the cited letter as a term', () => {
    expect(countWithLastOption('C', { explanation: 'The answer is C.' })).toBe(0);
  });

  it('shuffles when the term is not the cited letter', () => {
    expect(countMovable({ stem: 'What does Company B sell?', explanation: 'C is correct.' })).toBe(4);
  });

  it('does not take an article in the stem for the cited letter', () => {
    expect(countMovable({ stem: 'A magnet attracts what?', explanation: 'A is correct.' })).toBe(4);
  });

  it('does not take a lowercase variable for the cited letter', () => {
    expect(countMovable({ stem: '若b>0，则', explanation: '故选B' })).toBe(4);
  });

  it('shuffles when a numeric answer is the text of an option', () => {
    expect(countWithLastOption('3', { explanation: 'The answer is 3.' })).toBe(4);
  });
});
