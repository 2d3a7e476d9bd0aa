import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { formatNumber } from '../../../domain/formatting';
import { parsePageNumber } from '../../../domain/reader/pageNumbers';
import { documents } from '../../../stores/documents';
import { reportError } from '../../../stores/toasts';
import { useReader } from '../readerContext';

export function GoToPageForm(): ReactElement {
  const reader = useReader();
  const pageCount = documents.useRow(reader.documentId)?.pageCount ?? 1;
  const range = `1 to ${formatNumber(pageCount)}`;
  const isValidPage = (page: string): boolean => parsePageNumber(page) >= 1 && parsePageNumber(page) <= pageCount;
  const schema = z.object({ page: z.string().refine(isValidPage, `Enter a page from ${range}.`) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { page: '' } });
  const goToPage = form.handleSubmit(({ page }) =>
    reader.jumpTo({ page: parsePageNumber(page), wordIndex: null }).catch(reportError),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="page"
        label="Page number"
        placeholder={range}
        autoFocus
        inputMode="numeric"
        returnKeyType="go"
        onSubmitEditing={goToPage}
      />
      <Button label="Go" onPress={goToPage} />
    </>
  );
}
