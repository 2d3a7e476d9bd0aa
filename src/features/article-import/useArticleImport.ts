import { useEffect, useRef, useState } from 'react';
import { refreshAllowances } from '../../stores/allowances';
import { openLimitSheet } from '../../stores/limitSheet';
import { acknowledgeRights } from '../../stores/contentRights';
import { reportError, showToast } from '../../stores/toasts';
import { fetchArticle, findSavedArticleId, saveArticle, type ArticleDraft } from './articleImports';
import { describeFetchFailure, describeSaveFailure, getErrorCode, type ImportFailure } from './importFailures';

export type ImportStep =
  | { name: 'form' }
  | { name: 'fetching'; link: string }
  | { name: 'failed'; link: string; failure: ImportFailure }
  | { name: 'preview'; draft: ArticleDraft; isSaving?: boolean; saveError?: string };

interface ArticleImport {
  step: ImportStep;
  startFetch: (link: string) => Promise<void>;
  saveDraft: (draft: ArticleDraft) => Promise<void>;
  /** Returns to the form, and cancels a fetch in progress. */
  showForm: () => void;
}

/** The steps of one import. `openDocument` receives the saved article, or the library's copy of the same link. */
export function useArticleImport(openDocument: (documentId: string) => void): ArticleImport {
  const [step, setStep] = useState<ImportStep>({ name: 'form' });
  /** Aborted when the user cancels or leaves, after which a result must not navigate. */
  const attempt = useRef(new AbortController());
  useEffect(() => () => attempt.current.abort(), []);

  function openIfSaved(link: string): boolean {
    const documentId = findSavedArticleId(link);
    if (!documentId) return false;
    showToast({ message: 'Already in your library' });
    openDocument(documentId);
    return true;
  }

  async function startFetch(link: string): Promise<void> {
    if (openIfSaved(link)) return;
    acknowledgeRights().catch(reportError);
    attempt.current.abort();
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    setStep({ name: 'fetching', link });
    try {
      const draft = await fetchArticle(link, signal);
      if (!signal.aborted && !openIfSaved(draft.url)) setStep({ name: 'preview', draft });
    } catch (error) {
      if (getErrorCode(error) === 'limit_reached') await refreshAllowances();
      if (!signal.aborted) setStep({ name: 'failed', link, failure: describeFetchFailure(error) });
    }
  }

  async function saveDraft(draft: ArticleDraft): Promise<void> {
    const { signal } = attempt.current;
    setStep({ name: 'preview', draft, isSaving: true });
    try {
      const documentId = await saveArticle(draft);
      showToast({ message: 'Saved to your library' });
      if (!signal.aborted) openDocument(documentId);
    } catch (error) {
      const saveError = describeSaveFailure(error);
      if (signal.aborted) return showToast({ message: saveError });
      if (getErrorCode(error) === 'limit_reached') {
        await refreshAllowances();
        openLimitSheet('articleImports', () => void saveDraft(draft));
      }
      setStep({ name: 'preview', draft, saveError });
    }
  }

  function showForm(): void {
    attempt.current.abort();
    setStep({ name: 'form' });
  }

  return { step, startFetch, saveDraft, showForm };
}
