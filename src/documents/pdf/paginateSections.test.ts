import { createSection, paginateSections, type Section } from './paginateSections';
import { renderHtml } from './renderHtml';

function createBlock(text: string, height: number) {
  return { html: renderHtml`${text}`, height };
}

function createTitledSection(blockHeights: number[]): Section {
  return {
    headerHeight: 20,
    blocks: blockHeights.map((height, index) => createBlock(String(index), height)),
    render: (blocks, isContinued) => renderHtml`${isContinued ? 'continued' : 'title'}:${blocks}`,
  };
}

function listPageTexts(sections: Section[]) {
  return paginateSections(sections, 100).map(String);
}

test('keeps a section that fills the page exactly on one page', () => {
  expect(listPageTexts([createTitledSection([40, 40])])).toEqual(['title:01']);
});

test('repeats the header, and counts its height, on each following page', () => {
  expect(listPageTexts([createTitledSection([40, 41, 40])])).toEqual([
    'title:0',
    'continued:1',
    'continued:2',
  ]);
});

test('moves a header to the page of its first block', () => {
  const sections = [createSection([createBlock('grid', 70)]), createTitledSection([20])];

  expect(listPageTexts(sections)).toEqual(['grid', 'title:0']);
});

test('omits a section without blocks', () => {
  expect(
    listPageTexts([createSection([createBlock('grid', 100)]), createTitledSection([])]),
  ).toEqual(['grid']);
});

test('adds no empty page before a block that is higher than a page', () => {
  expect(listPageTexts([createSection([createBlock('grid', 150)])])).toEqual(['grid']);
});
