import { renderHtml, type Html } from './renderHtml';

/** Markup that is never split between pages. `height` is an upper estimate in CSS pixels. */
export type Block = { html: Html; height: number };

/** Blocks under a header that is repeated on every page they reach. */
export type Section = {
  headerHeight: number;
  blocks: Block[];
  render: (blocks: Html[], isContinued: boolean) => Html;
};

export function createSection(blocks: Block[]): Section {
  return { headerHeight: 0, blocks, render: (content) => renderHtml`${content}` };
}

export function sumHeights(blocks: Pick<Block, 'height'>[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

/**
 * The body of each page. Pages are broken here because the print engines have no page margin or
 * page number in common, and WebKit does not repeat table headers.
 */
export function paginateSections(sections: Section[], bodyHeight: number): Html[] {
  const pages: Html[] = [];
  let pageContent: Html[] = [];
  let usedHeight = 0;

  for (const { headerHeight, blocks, render } of sections) {
    let pendingBlocks: Html[] = [];
    let isContinued = false;

    const flushBlocks = (): void => {
      if (pendingBlocks.length === 0) return;
      pageContent.push(render(pendingBlocks, isContinued));
      pendingBlocks = [];
      isContinued = true;
    };

    for (const block of blocks) {
      const requiredHeight = block.height + (pendingBlocks.length === 0 ? headerHeight : 0);
      if (usedHeight > 0 && usedHeight + requiredHeight > bodyHeight) {
        flushBlocks();
        pages.push(renderHtml`${pageContent}`);
        pageContent = [];
        usedHeight = headerHeight + block.height;
      } else {
        usedHeight += requiredHeight;
      }
      pendingBlocks.push(block.html);
    }
    flushBlocks();
  }
  return [...pages, renderHtml`${pageContent}`];
}
