import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { findLink } from '../../domain/articleLinks';
import { ConsentCheckbox } from './ConsentCheckbox';
import { ImportsLeft } from './ImportsLeft';
import type { ImportFormState } from './useImportForm';

interface ImportFormProps {
  header: ReactElement;
  form: ImportFormState;
  onSubmit: (link: string) => void;
}

export function ImportForm({ header, form, onSubmit }: ImportFormProps): ReactElement {
  const { control, handleSubmit, setValue } = form;
  const [linkText, hasRights, hasAiConsent] = useWatch({ control, name: ['linkText', 'hasRights', 'hasAiConsent'] });
  const hasLinkText = linkText.trim() !== '';
  const canImport = hasLinkText && hasRights && hasAiConsent;
  const submitForm = handleSubmit((values) => onSubmit(findLink(values.linkText)!));

  const footer = (
    <>
      {!canImport && (
        <Text variant="detail" tone="textSecondary" align="center">
          {hasLinkText ? 'Tick both boxes to continue' : 'Enter a link to continue'}
        </Text>
      )}
      <Button label="Import" disabled={!canImport} onPress={submitForm} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <FormField
        control={control}
        name="linkText"
        label="Link"
        icon="link-outline"
        placeholder="example.org/story"
        isClearable
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={canImport ? 'go' : 'done'}
        onSubmitEditing={canImport ? () => submitForm() : undefined}
      />
      <RowCard>
        <ConsentCheckbox
          title="I have the right to read this"
          detail="I own it or am allowed to use it. Pagelark never gets round paywalls or sign-ins."
          isChecked={hasRights}
          onChange={(isChecked) => setValue('hasRights', isChecked)}
        />
        <ConsentCheckbox
          title="I agree to AI processing"
          detail="This article’s text may be processed by AI to prepare it for reading."
          isChecked={hasAiConsent}
          onChange={(isChecked) => setValue('hasAiConsent', isChecked)}
        />
      </RowCard>
      <ImportsLeft />
    </ScrollScreen>
  );
}
