import { MIN_CONTENT_WIDTH } from '../pdf/pageMetrics';
import type { Block } from '../pdf/paginateSections';
import { renderHtml } from '../pdf/renderHtml';
import { splitLines } from '../pdf/splitLines';

const PARAGRAPH_GAP = 10;

const PARAGRAPH_STYLES = {
  net: { fontSize: 13, lineHeight: 18 },
  notice: { fontSize: 12, lineHeight: 16 },
  remark: { fontSize: 10, lineHeight: 14 },
};

/** `SUMMARY_STYLES` has the weight and color of each `style`. */
export function createParagraph(text: string, style: keyof typeof PARAGRAPH_STYLES): Block {
  const { fontSize, lineHeight } = PARAGRAPH_STYLES[style];
  return {
    height: PARAGRAPH_GAP + splitLines(text, MIN_CONTENT_WIDTH, fontSize).length * lineHeight,
    html: renderHtml`<p class="${style}" style="padding-top: ${PARAGRAPH_GAP}px; font-size: ${fontSize}px; line-height: ${lineHeight}px">${text}</p>`,
  };
}
