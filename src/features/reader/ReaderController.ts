import { createStore, type StoreApi } from 'zustand';
import { clampNumber } from '../../domain/numbers';
import type { ReaderPosition } from '../../domain/reader/outline';
import { resolveAnchor, type Anchor } from '../../domain/readingText/anchors';
import type { WordRange } from '../../domain/readingText/format';
import type { ReadingText } from '../../domain/readingText/ReadingText';
import { documents } from '../../stores/documents';
import { progressRecords, savePagePosition, saveWordPosition, textViewChoices } from '../../stores/progress';
import { reportError } from '../../stores/toasts';
import { DocumentSearch } from './DocumentSearch';
import type { ReaderSheet, ReaderState, ViewMode, ViewTarget } from './readerState';

/** The state of one open document. `show…` methods only move the view; the others are the user's moves, and save. */
export class ReaderController {
  readonly store: StoreApi<ReaderState>;
  readonly search = new DocumentSearch();
  /** Notifies at each touch and move. */
  readonly interactions = createStore(() => ({}));
  /** Whether the user has moved since opening the document. */
  hasMoved = false;
  /** The user's moves that are still being saved. */
  pendingSaveCount = 0;
  /** Resolves when the user's last move is saved. */
  pendingSave: Promise<void> = Promise.resolve();
  /** Counts moves, so that one which waits for a chunk never overrides a later one. */
  private moveCount = 0;

  constructor(readonly documentId: string) {
    const isPdf = documents.get(documentId)?.type === 'pdf';
    this.store = createStore<ReaderState>(() => ({
      text: null,
      viewMode: isPdf && !textViewChoices.get(documentId) ? 'page' : 'text',
      position: { page: isPdf ? (progressRecords.get(documentId)?.position.page ?? 1) : null, wordIndex: null },
      target: null,
      returnPosition: null,
      focus: null,
      selection: null,
      isSelecting: false,
      highlightMarks: [],
      highlighterColor: null,
      isFollowingSpeech: true,
      areBarsVisible: true,
      sheet: null,
    }));
  }

  get state(): ReaderState {
    return this.store.getState();
  }

  /** The word at the shown position. */
  getWordIndex(text: ReadingText): number {
    const { page, wordIndex } = this.state.position;
    return wordIndex ?? text.getPageStart(page ?? 1);
  }

  setText(text: ReadingText | null): void {
    if (text?.hash === this.state.text?.hash) return;
    this.search.clearSearch();
    this.store.setState({ text, target: null, selection: null, focus: null, highlightMarks: [] });
  }

  setViewMode(viewMode: ViewMode): void {
    const { text } = this.state;
    const target: ViewTarget | null = text && { wordIndex: this.getWordIndex(text), reason: 'start' };
    this.store.setState({ viewMode, target, selection: null });
    const id = this.documentId;
    (viewMode === 'text' ? textViewChoices.putRows([{ id }]) : textViewChoices.removeRows([id])).catch(reportError);
  }

  openSheet(sheet: ReaderSheet): void {
    this.store.setState({ sheet, selection: null });
  }

  readonly noteInteraction = (): void => this.interactions.setState({});

  readonly closeSheet = (): void => {
    // A search from which no hit was opened leaves no marks behind.
    if (this.search.store.getState().hitIndex === null) this.search.clearSearch();
    this.store.setState({ sheet: null });
  };

  readonly clearSelection = (): void => this.store.setState({ selection: null });

  readonly toggleBars = (): void =>
    this.store.setState(({ areBarsVisible }) => ({ areBarsVisible: !areBarsVisible, focus: null }));

  /** Opens the explanation when the text is not available. */
  requireText(): ReadingText | null {
    if (!this.state.text) this.openSheet({ name: 'textStatus' });
    return this.state.text;
  }

  async showSavedPosition(): Promise<void> {
    const moveCount = ++this.moveCount;
    await this.pendingSave;
    const anchor = progressRecords.get(this.documentId)?.position;
    const position = anchor ? await this.resolvePosition(anchor) : { page: this.state.position.page, wordIndex: null };
    if (moveCount === this.moveCount) this.showPosition(position, 'start');
  }

  showPosition(position: ReaderPosition, reason: ViewTarget['reason']): void {
    const { text } = this.state;
    this.moveCount += 1;
    const wordIndex = position.wordIndex ?? text?.getPageStart(position.page ?? 1);
    // A page that is turned to shows from its top, wherever its first word is.
    const hasTarget = wordIndex !== undefined && (position.wordIndex !== null || this.state.viewMode === 'text');
    this.store.setState({ position, target: hasTarget ? { wordIndex, reason } : null });
  }

  readonly turnToPage = (requestedPage: number): void => {
    const page = this.clampPage(requestedPage);
    if (page === this.state.position.page) return;
    this.showPosition({ page, wordIndex: null }, 'start');
    this.store.setState({ selection: null, focus: null });
    this.saveMove(savePagePosition(this.documentId, page));
  };

  /** Goes to a distant position, and remembers the way back. `focus` is marked there. */
  async jumpTo(destination: ReaderPosition, focus: WordRange | null = null): Promise<void> {
    const { text, position: origin } = this.state;
    const { page } = destination;
    const wordIndex = destination.wordIndex ?? (page === null ? 0 : null);
    const moveCount = ++this.moveCount;
    const isWord = text !== null && wordIndex !== null;
    const position = isWord
      ? { page: await text.findWordPage(wordIndex), wordIndex }
      : { page: this.clampPage(page ?? 1), wordIndex: null };
    if (moveCount !== this.moveCount) return;
    this.showPosition(position, focus ? 'focus' : 'start');
    const hasLeftPage = position.page === null || position.page !== origin.page;
    this.store.setState({ focus, selection: null, sheet: null, ...(hasLeftPage && { returnPosition: origin }) });
    this.saveMove(
      isWord ? saveWordPosition(this.documentId, text, wordIndex) : savePagePosition(this.documentId, position.page!),
    );
  }

  jumpToRange(range: WordRange): Promise<void> {
    return this.jumpTo({ page: null, wordIndex: range.firstWordIndex }, range);
  }

  async jumpToHit(hitIndex: number): Promise<void> {
    const { hits, hitIndex: previousIndex } = this.search.store.getState();
    const { returnPosition } = this.state;
    const { firstWordIndex, lastWordIndex } = hits[hitIndex]!;
    this.search.store.setState({ hitIndex });
    await this.jumpToRange({ firstWordIndex, lastWordIndex });
    // The way back leads to where the search began, however many hits the user visits.
    if (previousIndex !== null && returnPosition) this.store.setState({ returnPosition });
  }

  endSearch(): void {
    this.search.clearSearch();
    this.store.setState({ focus: null });
  }

  async jumpToAnchor(anchor: Anchor): Promise<void> {
    await this.jumpTo(await this.resolvePosition(anchor));
  }

  async jumpBack(): Promise<void> {
    const { returnPosition } = this.state;
    if (returnPosition) await this.jumpTo(returnPosition);
    this.store.setState({ returnPosition: null });
  }

  /** The user scrolled the text view until this word was at its top. */
  scrollToWord(text: ReadingText, position: ReaderPosition & { wordIndex: number }, isFinished: boolean): void {
    this.moveCount += 1;
    this.store.setState({ position });
    this.saveMove(saveWordPosition(this.documentId, text, position.wordIndex, isFinished));
  }

  readonly followSpeech = (): void => this.store.setState({ isFollowingSpeech: true });

  readonly stopFollowingSpeech = (): void => {
    if (this.state.isFollowingSpeech) this.store.setState({ isFollowingSpeech: false });
  };

  private saveMove(saving: Promise<void>): void {
    this.hasMoved = true;
    this.noteInteraction();
    this.stopFollowingSpeech();
    this.pendingSaveCount += 1;
    this.pendingSave = saving.catch(reportError).finally(() => (this.pendingSaveCount -= 1));
  }

  private clampPage(page: number): number {
    return clampNumber(page, 1, documents.get(this.documentId)?.pageCount ?? 1);
  }

  private async resolvePosition(anchor: Anchor): Promise<ReaderPosition> {
    const { text } = this.state;
    if (!text || anchor.wordIndex === null) return { page: anchor.page, wordIndex: null };
    const wordIndex = await resolveAnchor(text, anchor);
    return { page: await text.findWordPage(wordIndex), wordIndex };
  }
}
