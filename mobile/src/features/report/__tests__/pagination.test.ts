import { paginateSections } from '../pdf/pagination';

test('pagination repeats a header on each page and never leaves it without a row', () => {
  const createBlock = (svg: string) => ({ svg, height: 100 });
  const sections = [
    { header: createBlock('A'), rows: ['1', '2', '3'].map(createBlock) },
    { header: createBlock('B'), rows: [createBlock('4')] },
  ];

  const pages = paginateSections(sections, 350).map((blocks) => blocks.map(({ svg }) => svg).join(''));

  expect(pages).toEqual(['A12', 'A3', 'B4']);
});
