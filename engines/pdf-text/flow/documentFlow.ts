import type { SourceBlock } from '../../../src/domain/readingText/builder';
import { analyzePage } from '../layout/analyzePage';
import { BodyStyleCounter } from '../layout/bodyStyle';
import { findMargins } from '../layout/margins';
import type { Margins } from '../layout/margins';
import { findRunningLines } from '../layout/runningText';
import type { Page } from '../layout/types';
import { BlockLevels } from './blockLevels';
import { ParagraphJoiner } from './paragraphJoiner';
import { createSourceBlock } from './sourceBlock';
import { Vocabulary } from './vocabulary';

/** A page waits for this many more, so that later spellings can decide its hyphens. It bounds memory. */
const LOOKAHEAD_PAGE_COUNT = 30;
/** Running text is compared with this many pages on each side; a chapter's header lasts at least as long. */
const NEIGHBOR_PAGE_COUNT = 6;

/** Turns pages, added in order, into the blocks of the reading text. */
export class DocumentFlow {
  private readonly pendingPages: Page[] = [];
  private readonly margins: Margins[] = [];
  private readonly vocabulary = new Vocabulary();
  private readonly bodyStyles = new BodyStyleCounter();
  private readonly joiner: ParagraphJoiner;

  constructor(emitBlock: (block: SourceBlock) => void) {
    const levels = new BlockLevels();
    this.joiner = new ParagraphJoiner((parts) => {
      emitBlock(createSourceBlock(parts, this.vocabulary, levels.getLevel(parts[0]!)));
    });
  }

  addPage(page: Page): void {
    this.vocabulary.addLines(page.lines);
    this.bodyStyles.addLines(page.lines);
    this.pendingPages.push(page);
    this.margins.push(findMargins(page));
    if (this.pendingPages.length > LOOKAHEAD_PAGE_COUNT) this.analyzeNextPage();
  }

  finish(): void {
    while (this.pendingPages.length > 0) this.analyzeNextPage();
    this.joiner.finish();
  }

  private analyzeNextPage(): void {
    const index = this.margins.length - this.pendingPages.length;
    const page = this.pendingPages.shift()!;
    const neighbors = this.margins.slice(0, index + NEIGHBOR_PAGE_COUNT + 1).filter((_, other) => other !== index);
    const bodyStyle = this.bodyStyles.getBodyStyle();
    const runningLines = findRunningLines(this.margins[index]!, neighbors, bodyStyle.fontSize);
    if (index >= NEIGHBOR_PAGE_COUNT) this.margins.shift();
    this.joiner.addPage(analyzePage(page, runningLines, bodyStyle));
  }
}
