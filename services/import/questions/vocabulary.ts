/**
 * Every word that the importer recognises, with one comma-separated row per language.
 * Write the words in lower case with half-width punctuation; matching ignores case and width.
 */
export type WordTable = Record<string, string>;

/** `Question 4`, `Câu 4:` */
export const QUESTION_WORDS: WordTable = {
  en: 'q, qn, que, ques, question, question no, question number, q.no, q no, mcq, new question',
  zh: '题目, 题干, 问题, 试题, 題目',
  vi: 'câu, câu hỏi, câu số, cau',
  id: 'soal, soal no, soal nomor, nomor, pertanyaan',
};

/** `Option A: …`, `选项A：…` */
export const OPTION_WORDS: WordTable = {
  en: 'option, choice',
  zh: '选项, 選項',
  vi: 'phương án, lựa chọn',
  id: 'pilihan, opsi',
};

/** After the text of an option: `Venus - Correct answer` */
export const CORRECT_OPTION_TAGS: WordTable = {
  en: 'correct answer, correct option, correct choice, right answer',
  zh: '正确答案, 正确选项, 正確答案',
  vi: 'đáp án đúng',
  id: 'jawaban benar, kunci jawaban',
};

/** `Answer: B`, `【答案】B` */
export const ANSWER_LABELS: WordTable = {
  en: `answer, answers, answer(s), ans, key, answer key, correct, correct answer, correct answers,
    correct ans, correct option, correct choice, right answer, model answer, the answer,
    the correct answer, the correct answers`,
  zh: '答, 答案, 正确答案, 参考答案, 标准答案, 本题答案, 试题答案, 正确选项, 正確答案, 參考答案, 標準答案',
  vi: 'đáp án, đáp án đúng, đa, chọn, chọn đáp án, trả lời, dap an',
  id: 'jawab, jawaban, jawaban benar, jawaban yang benar, kunci, kunci jawaban',
};

/** Words between an answer label and its letter: `The answer is B`, `Answer: Option B` */
export const ANSWER_PREFIXES: WordTable = {
  en: 'is, are, option, options, choice, is option',
  zh: '是, 为, 选, 选项',
  vi: 'là, chọn',
  id: 'adalah',
};

/** The words before the answer at the end of an explanation: `故选B` */
export const CONCLUSION_LABELS: WordTable = {
  en: 'the answer is, the correct answer is',
  zh: '故选, 本题选, 答案为, 答案选, 答案是',
  vi: 'chọn đáp án',
};

/** `A and C` */
export const AND_WORDS: WordTable = { en: 'and', zh: '和, 与, 及', vi: 'và', id: 'dan' };

/** `A or C`, which is not a usable answer. */
export const OR_WORDS: WordTable = { en: 'or, nor', zh: '或, 或者', vi: 'hoặc', id: 'atau' };

/** The other words of an option that refers to options: `Both 1 and 2` */
export const REFERENCE_WORDS: WordTable = {
  en: 'both, neither, either, only, option, options, are, correct, true, above',
  zh: '都, 均, 都对, 都是, 正确, 选项',
  vi: 'cả, đều, đúng',
  id: 'benar, keduanya',
};

/** `Explanation: …`, `【解析】…` */
export const EXPLANATION_LABELS: WordTable = {
  en: `explanation, explanations, explanation/reference, exp, reason, rationale, solution, sol, feedback,
    general feedback`,
  zh: '解析, 答案解析, 试题解析, 题目解析, 参考解析, 答案说明, 说明, 解释, 详解, 分析, 解答, 点评, 詳解',
  vi: 'giải thích, lời giải, lời giải chi tiết, hướng dẫn, hướng dẫn giải',
  id: 'pembahasan, penjelasan, alasan',
};

/** `Diff: 1`, `Your Answer: C`. A word that is also an answer label is metadata unless an answer follows. */
export const METADATA_LABELS: WordTable = {
  en: `your answer, my answer, selected answer, student answer, given answer, marked answer, wrong answer,
    wrong answers, incorrect answer, incorrect answers, diff, dif, difficulty, difficulty level, level,
    pts, points, marks, score, ref, page ref, reference, references, obj, objective,
    learning objective, learning objectives, lo, top, topic, topics, skill, section, chapter, nat, sta,
    msc, key, keywords, aacsb, bloom's, bloom’s, blooms, accessibility, category, type, question type,
    questionid, question id`,
  zh: `我的答案, 你的答案, 您的答案, 学生答案, 考生答案, 错误答案, 易错答案, 原答案, 分数, 分值, 得分,
    难度, 难易度, 难易程度, 知识点, 考点, 能力水平, 题号, 题型, 章节, 所属章节, 来源, 出处, 标签,
    关键字`,
  vi: 'mức độ, độ khó, điểm, chủ đề',
  id: 'skor, bobot, nilai, tingkat kesulitan, materi, indikator',
};

/** `(2 points)`, `(5分)` */
export const SCORE_UNITS: WordTable = {
  en: 'point, points, pt, pts, mark, marks',
  zh: '分',
  vi: 'điểm, đ',
  id: 'poin',
};

/** Whole lines that web pages and exam papers add around the questions. */
export const IGNORED_LINES: WordTable = {
  en: `view answer, show answer, hide answer, discuss, workspace,
    view answer discuss in forum workspace report, select one, select one or more, options,
    question text, flag question, end of test, end of paper, answer & explanation, advertisement,
    not yet answered`,
  zh: '查看答案, 显示答案, 查看解析, 选项, ai讲解',
  vi: 'hết, xem đáp án, hiển thị đáp án',
  id: 'selamat mengerjakan, lihat jawaban',
};

/** The line above `Mark 1.00 out of 1.00` in the review of a graded attempt. */
export const GRADING_STATUSES: WordTable = {
  en: 'correct, incorrect, partially correct, complete, not answered, answer saved',
  zh: '正确, 不正确, 错误, 部分正确, 完成, 未回答, 还未回答',
  vi: 'đúng, sai, đúng một phần, hoàn thành, chưa trả lời',
  id: 'benar, salah, sebagian benar, selesai, belum dijawab',
};

/** The words before the first number of `Mark 1.00 out of 1.00` */
export const GRADE_PREFIXES: WordTable = {
  en: 'mark, marks, marked out of, points out of',
  zh: '获得, 满分',
  vi: 'đạt điểm',
  id: 'nilai, poin, ditandai dari',
};

/** The words between its numbers */
export const OUT_OF_WORDS: WordTable = { symbols: '/', en: 'out of', zh: '分中的', vi: 'trên', id: 'dari' };

/** The start or end of a line above an answer key: `Answer key`, `Paper 2 answers` */
export const KEY_HEADINGS: WordTable = {
  en: `answer, answers, key, keys, answer key, answer keys, answer sheet, answer section, solutions,
    answers and explanations, answers with explanations`,
  zh: '答案, 参考答案, 答案表, 答案与解析, 答案及解析, 答案和解析, 答案解析, 答案及评分标准',
  vi: 'đáp án, bảng đáp án, hướng dẫn chấm',
  id: 'jawaban, kunci, kunci jawaban',
};

/** Words that make such a line an instruction instead: `Choose the correct answer` */
export const INSTRUCTION_WORDS: WordTable = {
  en: 'choose, select, pick, mark the, write, circle, tick, your, short answer, long answer',
  zh: '请, 选出, 选择正确, 选择一个, 写出, 填写',
  vi: 'chọn, khoanh',
  id: 'pilihlah, berilah',
};

/** The start of a passage or an instruction that several questions share. */
export const PASSAGE_OPENERS: WordTable = {
  en: `read the following, read the passage, read the text, study the following, passage, directions,
    case study, answer the following, choose the best, choose the correct, select the best,
    select the correct, mark the letter, state whether`,
  zh: `阅读下, 阅读以下, 阅读材料:, 请阅读, 根据以下材料, 根据以下资料, 根据下列材料, 根据下列资料,
    材料一:, 材料1:, 材料:, 案例:, 背景资料`,
  vi: 'đọc đoạn, đọc văn bản, đọc thông tin, cho đoạn',
  id: 'bacalah, cermati, cermatilah',
};

/** The questions that it belongs to, without their numbers. */
export const FOLLOWING_QUESTIONS: WordTable = {
  en: `following questions, questions below, questions that follow, next question, next two questions,
    next three questions, next four questions, next five questions`,
  zh: '回答问题, 回答下列, 回答以下, 回答下面, 完成下列问题, 下面小题, 下列各题, 共用题干',
  vi: 'các câu hỏi sau, các câu sau',
  id: 'soal berikut, pertanyaan berikut',
};

/** The words with which a stem refers to it. */
export const PASSAGE_REFERENCES: WordTable = {
  en: 'passage, the text, the story, the author, the scenario',
  zh: '根据材料, 材料中, 上述, 上文, 文中, 本文, 本案',
  vi: 'đoạn văn, đoạn trích, văn bản',
  id: 'teks, bacaan, paragraf',
};

/** Before a range of question numbers: `questions 3 to 5` */
export const QUESTION_RANGE_WORDS: WordTable = {
  en: 'question, questions, question nos., q., items',
  zh: '问题',
  vi: 'câu, câu hỏi, câu hỏi từ, câu từ',
  id: 'soal, nomor, soal no.',
};

/** Between its numbers */
export const RANGE_WORDS: WordTable = {
  symbols: '-, –, —, ~, &, 、',
  en: 'to, through',
  zh: '至, 到',
  vi: 'đến, đến câu',
  id: 'sampai, s.d., s/d',
};

/** The start of an essay task, which cannot be true or false: `Describe Mars.` */
export const TASK_VERBS: WordTable = {
  en: 'describe, explain, define, discuss, briefly, write a, write an, draw a, prove that',
  zh: '简述, 试述, 论述, 简答, 简要, 试论, 试举, 举例说明, 试分析, 试说明, 请简述, 请说明, 谈谈',
  vi: 'trình bày, hãy nêu, hãy trình bày, hãy giải thích',
  id: 'jelaskan, sebutkan, uraikan, tuliskan',
};

/** Followed by a number: `Unit II`, `Chương 3` */
export const CHAPTER_WORDS: WordTable = {
  en: `chapter, unit, part, section, module, lesson, lecture, week, test, practice test, quiz, exam,
    paper, set`,
  zh: '试卷, 练习, 习题, 单元, 专题, 模块, 项目, 模拟题, 模拟试题, 测试题, 自测题, 练习题',
  vi: 'chương, phần, bài, đề, đề số, mã đề',
  id: 'bab, bagian, paket',
};

export const SINGLE_CHOICE_HEADINGS: WordTable = {
  en: 'single choice, single-choice',
  zh: '单选, 单项选择, 單選',
};

export const MULTIPLE_RESPONSE_HEADINGS: WordTable = {
  en: 'multiple response, multiple select',
  zh: '多选, 多项选择, 双选, 多選, 複選',
};

/** Choice sections that do not say how many options are correct. */
export const CHOICE_HEADINGS: WordTable = {
  en: 'multiple choice, multiple-choice, mcq, mcqs',
  zh: '选择, 不定项, 不定项选择, 選擇',
  vi: 'trắc nghiệm',
  id: 'pilihan ganda',
};

export const TRUE_FALSE_HEADINGS: WordTable = {
  en: 'true or false, true/false, true / false, true-false, true and false',
  zh: '判断, 是非, 正误, 对错, 判断正误, 判断对错, 判斷',
  vi: 'đúng sai, đúng/sai, đúng hay sai, trắc nghiệm đúng sai',
  id: 'benar salah, benar/salah, benar atau salah',
};

/** Sections of fill-in and essay items. */
export const FREE_TEXT_HEADINGS: WordTable = {
  en: `fill in the blank, fill in the blanks, fill-in-the-blank, fill-in, completion, short answer,
    short answers, short-answer, long answer, essay, essays, matching, problems`,
  zh: `填空, 简答, 问答, 论述, 简述, 名词解释, 计算, 分析题, 案例分析, 案例题, 材料题, 应用题, 综合题,
    设计题, 编程题, 程序题, 操作题, 证明题, 作图题, 探究题, 思考题, 解答题, 辨析题, 实验题, 写作, 作文,
    翻译, 打字, 文字录入, 上机题, 簡答, 問答, 填充`,
  vi: 'tự luận, điền khuyết, điền vào chỗ trống, trả lời ngắn',
  id: 'esai, essai, uraian, isian, isian singkat',
};

/** Sections whose numbered lines are not questions. */
export const NOTE_HEADINGS: WordTable = {
  en: 'instructions, general instructions, objectives, learning outcomes, key points, contents',
  zh: '注意事项, 考生须知, 答题要求, 学习目标, 知识要点, 重要知识点, 目录',
  vi: 'lưu ý, mục tiêu',
  id: 'petunjuk, petunjuk umum',
};

/** Optional words around a section's type: `Essay questions`, `单选题`, `Soal uraian` */
export const HEADING_AFFIXES: WordTable = {
  en: 'question, questions, type questions, section',
  zh: '题, 題, 试题, 题库, 部分, 题部分',
  vi: 'phần, câu hỏi, bài tập',
  id: 'soal',
};

/** The header of the stem column in a table with one question per row. */
export const STEM_COLUMN_HEADERS: WordTable = {
  en: 'question, questions, statement',
  zh: '题目, 题干, 试题, 题目内容',
  vi: 'câu hỏi, nội dung',
  id: 'soal, pertanyaan, pernyataan',
};

export const TRUE_WORDS: WordTable = {
  symbols: '√, ✓, ✔, ☑, ∨, ○',
  en: 'true, t, yes, y, right, correct',
  zh: '对, 正确, 是, 对的, 對, 正確',
  vi: 'đúng, đ',
  id: 'benar, betul',
};

export const FALSE_WORDS: WordTable = {
  symbols: '×, ╳, ✕, ✖, ✗, ✘, ☒, x, ⅹ, χ',
  en: 'false, f, no, n, wrong, incorrect',
  zh: '错, 错误, 否, 不对, 不正确, 错的, 錯, 錯誤',
  vi: 'sai, s',
  id: 'salah',
};
