import type { IconName } from '../../components/Icon';
import { describeError } from '../../domain/errors';
import { ApiError, NetworkError } from '../../services/api/client';

export type Remedy = 'retry' | 'openBrowser' | 'addPdf' | 'getMore' | 'editLink';

export interface ImportFailure {
  icon: IconName;
  title: string;
  message: string;
  remedy: Remedy;
}

const NO_CONNECTION: ImportFailure = {
  icon: 'cloud-offline-outline',
  title: 'No connection',
  message: 'Importing needs the internet. Check your connection and try again.',
  remedy: 'retry',
};

const TIMED_OUT: ImportFailure = {
  ...NO_CONNECTION,
  message: 'The page didn’t arrive within 20 seconds. Check your connection and try again.',
};

function createUnsupportedFailure(message: string, remedy: Remedy = 'openBrowser'): ImportFailure {
  return { icon: 'document-text-outline', title: 'This content isn’t supported', message, remedy };
}

function createLinkFailure(message: string): ImportFailure {
  return { icon: 'unlink-outline', title: 'This link doesn’t work', message, remedy: 'editLink' };
}

const FAILURES_BY_CODE: Record<string, ImportFailure> = {
  timeout: TIMED_OUT,
  paywall: {
    icon: 'lock-closed-outline',
    title: "This page needs access we can't provide",
    message:
      'It asks for a subscription, a sign-in or a check, and Pagelark never gets round those. No import was used.',
    remedy: 'openBrowser',
  },
  limit_reached: {
    icon: 'hourglass-outline',
    title: 'Import limit reached',
    message: 'You’ve used all your imports for now. The articles you’ve saved are still yours to read.',
    remedy: 'getMore',
  },
  content_is_pdf: createUnsupportedFailure(
    'This link is a PDF. Download it in your browser, then choose Add PDF.',
    'addPdf',
  ),
  scripts_required: createUnsupportedFailure('This page needs a browser to run its scripts before it shows any text.'),
  no_article: createUnsupportedFailure('There’s no article on this page. Try the link to the story itself.'),
  unsupported_content: createUnsupportedFailure('This link leads to a file, not a web page.'),
  page_too_large: createUnsupportedFailure('This page is larger than the 10 MB limit.'),
  page_too_complex: createUnsupportedFailure('This page has too many parts, or nests them too deeply, to read.'),
  invalid_url: createLinkFailure('It doesn’t lead to a web address that starts with http or https.'),
  non_public_address: createLinkFailure('It leads to a private network. Only public pages can be imported.'),
  page_not_found: createLinkFailure('The site has no page at this address. Check the link for mistakes.'),
  too_many_redirects: createLinkFailure('It redirects more than 10 times.'),
  upstream_failed: {
    icon: 'globe-outline',
    title: 'Couldn’t reach this site',
    message: 'It may be down or busy, or the link may have a mistake.',
    remedy: 'retry',
  },
  rate_limited: {
    icon: 'time-outline',
    title: 'Too many attempts',
    message: 'You can try 30 links an hour. Please wait a while, then try again.',
    remedy: 'retry',
  },
  guest_budget_exhausted: {
    icon: 'time-outline',
    title: 'Importing is busy today',
    message: 'Sign in from Settings to import now, or try again tomorrow.',
    remedy: 'retry',
  },
};

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

export function describeFetchFailure(error: unknown): ImportFailure {
  if (error instanceof NetworkError) return error.isTimeout ? TIMED_OUT : NO_CONNECTION;
  return (
    FAILURES_BY_CODE[getErrorCode(error) ?? ''] ?? {
      icon: 'alert-circle-outline',
      title: 'Couldn’t import this page',
      message: describeError(error),
      remedy: 'retry',
    }
  );
}

export function describeSaveFailure(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'limit_reached':
      return 'Not saved. You’ve reached your import limit.';
    case 'not_found':
      return 'Not saved. This preview has expired, so please import the link again.';
    default:
      return `Not saved. ${describeError(error)}`;
  }
}
