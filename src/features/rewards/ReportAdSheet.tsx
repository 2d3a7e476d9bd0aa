import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import { describeError } from '../../domain/errors';
import type { AdCreative } from '../../services/ads';
import type { ApiSchemas } from '../../services/api/client';
import { callApi } from '../../stores/session';
import { showToast } from '../../stores/toasts';

type Reason = ApiSchemas['Report']['reason'];

const REASONS: { reason: Reason; title: string; icon: IconName }[] = [
  { reason: 'offensive', title: 'It’s offensive or unsuitable', icon: 'hand-left-outline' },
  { reason: 'misleading', title: 'It’s misleading or a scam', icon: 'warning-outline' },
  { reason: 'other', title: 'Something else', icon: 'ellipsis-horizontal-circle-outline' },
];

function ReasonList({ creative, onSent }: { creative: AdCreative; onSent: () => void }): ReactElement {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason: Reason) =>
      callApi((api) => api.POST('/reports', { body: { kind: 'ad', content: creative.id, reason } })),
    onSuccess() {
      showToast({ message: 'Thanks. Your report has been sent.' });
      onSent();
    },
  });
  return (
    <>
      <Text tone="textSecondary">What’s wrong with this ad from {creative.advertiser}?</Text>
      {error && <Notice isError message={describeError(error)} />}
      <View>
        {REASONS.map(({ reason, title, icon }) => (
          <Row
            key={reason}
            title={title}
            icon={icon}
            hasTile
            trailing={null}
            disabled={isPending}
            onPress={() => mutate(reason)}
          />
        ))}
      </View>
    </>
  );
}

interface ReportAdSheetProps {
  /** The sheet is open while this is set. */
  creative: AdCreative | null;
  onClose: () => void;
  onSent?: () => void;
}

export function ReportAdSheet({ creative, onClose, onSent }: ReportAdSheetProps): ReactElement {
  const finishReport = (): void => {
    onClose();
    onSent?.();
  };
  return (
    <Sheet isOpen={creative !== null} title="Report this ad" onClose={onClose}>
      {creative && <ReasonList creative={creative} onSent={finishReport} />}
    </Sheet>
  );
}
