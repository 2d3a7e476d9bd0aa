import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Sheet, SheetActions } from '../../components/Sheet';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import { passwordSchema } from '../../domain/credentials';
import { formatCount } from '../../domain/formatting';
import { deleteAccount } from '../../stores/account';
import { useIsPremium } from '../../stores/entitlement';
import { PasswordField } from './fields';
import { FailureNotice } from './FormParts';

const formSchema = z.object({ password: passwordSchema });

interface DeleteAccountProps {
  cloudOnlyCount: number;
  onDownloadAll: () => void;
  onDeleted: () => void;
  onClose: () => void;
}

function DeleteAccountForm({ cloudOnlyCount, onDownloadAll, onDeleted, onClose }: DeleteAccountProps): ReactElement {
  const isPremium = useIsPremium();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const request = useMutation({ mutationFn: deleteAccount, gcTime: 0 });
  const submitForm = form.handleSubmit(({ password }) => request.mutate(password, { onSuccess: onDeleted }));
  return (
    <>
      <Text tone="textSecondary">
        Your account closes now, and everything in the cloud is erased within 30 days. This can’t be undone. The library
        on this device stays.
      </Text>
      {cloudOnlyCount > 0 && (
        <View>
          <Notice
            isError
            message={`${formatCount(cloudOnlyCount, 'document is', 'documents are')} in the cloud but not on this device.`}
          />
          <Button
            label="Download first"
            icon="cloud-download-outline"
            variant="link"
            isCompact
            onPress={onDownloadAll}
          />
        </View>
      )}
      {isPremium && (
        <Notice message="This doesn’t cancel your subscription. Cancel it in your phone’s app store first." />
      )}
      <PasswordField control={form.control} name="password" />
      <FailureNotice error={request.error} />
      <SheetActions onCancel={onClose}>
        <Button
          label="Delete account"
          variant="destructive"
          isBusy={request.isPending}
          onPress={() => void submitForm()}
        />
      </SheetActions>
    </>
  );
}

export function DeleteAccountSheet({ isOpen, ...props }: DeleteAccountProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Delete account and cloud data?" onClose={props.onClose}>
      <DeleteAccountForm {...props} />
    </Sheet>
  );
}
