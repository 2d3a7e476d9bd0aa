import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { findLink } from '../../domain/articleLinks';
import type { RouteParams } from '../../stores/navigation';

const importFormSchema = z.object({
  linkText: z.string().refine((text) => findLink(text) !== null, 'Enter a web address, such as example.org/story'),
  hasRights: z.boolean(),
  hasAiConsent: z.boolean(),
});

export type ImportFormState = UseFormReturn<z.infer<typeof importFormSchema>>;

/** The form, with its link taken from the route or the clipboard. Both boxes always start unticked. */
export function useImportForm({ url = '', source }: RouteParams['ArticleImport'] = {}): ImportFormState {
  const form = useForm({
    resolver: zodResolver(importFormSchema),
    defaultValues: { linkText: url, hasRights: false, hasAiConsent: false },
  });
  const { setError, setValue } = form;

  useEffect(() => {
    if (source !== 'clipboard') return;
    // A refused paste permission reads as an empty clipboard.
    void getStringAsync()
      .then(findLink, () => null)
      .then((link) => {
        if (link) setValue('linkText', link);
        else setError('linkText', { message: 'There’s no link on your clipboard. Copy one, or type it here.' });
      });
  }, [source, setError, setValue]);

  return form;
}
