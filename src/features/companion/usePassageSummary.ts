import { useQuery } from '@tanstack/react-query';
import { readPreview } from '../../domain/companion/excerpts';
import { describePassage } from '../../domain/companion/passage';
import type { WordRange } from '../../domain/readingText/format';
import type { ReadingText } from '../../domain/readingText/ReadingText';
import { progressRecords } from '../../stores/progress';
import { choosePassage } from './messages';

interface PassageSummary {
  label: string;
  preview: string;
}

/** Describes what the next request will send. It is undefined until the text has been read. */
export function usePassageSummary(
  documentId: string,
  text: ReadingText,
  selection: WordRange | null,
): PassageSummary | undefined {
  // Listening moves the position while the sheet is open; the label follows it a page at a time.
  const page = progressRecords.useRow(documentId)?.position.page;
  return useQuery({
    queryKey: ['companionPassage', documentId, text.hash, selection, page],
    async queryFn(): Promise<PassageSummary> {
      const { range } = await choosePassage(documentId, text, selection);
      return { label: await describePassage(text, range, selection), preview: await readPreview(text, range) };
    },
    staleTime: 0,
  }).data;
}
