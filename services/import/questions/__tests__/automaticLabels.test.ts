import { extractOnlyDraft, extractOutcomes } from './extractFromMarkup';

describe('typed text next to automatic numbering', () => {
  it.each([
    ['repeated labels', '1.⇥1. Sky?\nA.⇥A. red\nB.⇥B) blue\nAnswer: B'],
    ['letters in a numbered list', '1.⇥Sky?\n2.⇥A. red\n3.⇥B. blue\n4.⇥Answer: B'],
    ['an answer in the list of options', '1.⇥Q1. Sky?\nA.⇥red\nB.⇥blue\nC.⇥Answer: B'],
    ['options after soft line breaks', '1.⇥Sky?⏎A. red⏎B. blue⏎Answer: B'],
  ])('reads %s', async (_name, markup) => {
    expect(await extractOnlyDraft(markup)).toMatchObject({
      stem: 'Sky?',
      options: ['red', 'blue'],
      correct: [1],
    });
  });

  it.each([
    ['A. Lincoln', 'C. Darwin'],
    ['A、B', 'B、C'],
    ['a.run()', 'b.run()'],
  ])('keeps the options %j and %j', async (first, second) => {
    expect((await extractOnlyDraft('1.⇥Which?', `A.⇥${first}`, `B.⇥${second}`)).options).toEqual([
      first,
      second,
    ]);
  });

  it('keeps the numbers of a key', async () => {
    const questions = [1, 2, 3].map((number) => `${number}. Which?\nA. red\nB. blue`);
    expect(await extractOutcomes(...questions, 'Answer key', '1.⇥A. red', '2.⇥B. blue', '3.⇥A. red')).toEqual(
      ['A', 'B', 'A'],
    );
  });
});
