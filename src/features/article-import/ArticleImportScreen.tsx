import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { Notice, StateView } from '../../components/StateView';
import { getSiteHost } from '../../domain/articleLinks';
import type { ScreenProps } from '../../stores/navigation';
import { SPACING } from '../../theme/tokens';
import { ArticlePreview } from './ArticlePreview';
import { ImportFailureView } from './ImportFailureView';
import { ImportForm } from './ImportForm';
import { useArticleImport } from './useArticleImport';
import { useImportForm } from './useImportForm';

interface ArticleImportScreenProps extends ScreenProps<'ArticleImport'> {
  /** Opens the PDF picker, for a link that turns out to be a PDF. */
  onAddPdf: () => void;
}

export function ArticleImportScreen({ route, navigation, onAddPdf }: ArticleImportScreenProps): ReactElement {
  const form = useImportForm(route.params);
  const { step, startFetch, saveDraft, showForm } = useArticleImport((documentId) =>
    navigation.replace('Reader', { documentId }),
  );
  const header = <Header title="Import article" onBack={() => navigation.goBack()} />;
  // The boxes cover one import, so the next link needs them ticked again.
  const restartImport = (): void => {
    form.reset({ linkText: form.getValues('linkText'), hasRights: false, hasAiConsent: false });
    showForm();
  };

  switch (step.name) {
    case 'form':
      return <ImportForm header={header} form={form} onSubmit={startFetch} />;
    case 'fetching':
      return (
        <ScrollScreen header={header} footer={<Button label="Cancel" variant="secondary" onPress={restartImport} />}>
          <StateView isLoading title="Fetching the article" message={getSiteHost(step.link)} />
        </ScrollScreen>
      );
    case 'failed':
      return (
        <ScrollScreen header={header}>
          <ImportFailureView
            link={step.link}
            failure={step.failure}
            onRetry={() => startFetch(step.link)}
            onEditLink={restartImport}
            onAddPdf={onAddPdf}
          />
        </ScrollScreen>
      );
    case 'preview': {
      const footer = (
        <>
          {!!step.saveError && <Notice isError message={step.saveError} />}
          <View style={styles.actions}>
            <Button label="Discard" variant="plain" disabled={step.isSaving} onPress={restartImport} />
            <Button
              label="Save"
              icon="download-outline"
              isBusy={step.isSaving}
              onPress={() => saveDraft(step.draft)}
              style={styles.save}
            />
          </View>
        </>
      );
      return (
        <ScrollScreen header={header} footer={footer}>
          <ArticlePreview draft={step.draft} />
        </ScrollScreen>
      );
    }
  }
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACING.sm }, save: { flex: 1 } });
