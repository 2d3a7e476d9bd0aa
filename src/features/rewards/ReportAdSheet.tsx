import type { ReactElement } from 'react';
import { ReportSheet } from '../../components/ReportSheet';
import type { AdCreative } from '../../services/ads';
import type { ApiSchemas } from '../../services/api/client';
import { callApi } from '../../stores/session';
import { showToast } from '../../stores/toasts';

type Reason = ApiSchemas['Report']['reason'];

const REASONS: { value: Reason; label: string }[] = [
  { value: 'offensive', label: 'It’s offensive or unsuitable' },
  { value: 'misleading', label: 'It’s misleading or a scam' },
  { value: 'other', label: 'Something else' },
];

interface ReportAdSheetProps {
  creative: AdCreative;
  isOpen: boolean;
  onClose: () => void;
  onSent?: () => void;
}

export function ReportAdSheet({ creative, isOpen, onClose, onSent }: ReportAdSheetProps): ReactElement {
  async function sendReport(reason: Reason): Promise<void> {
    await callApi((api) => api.POST('/reports', { body: { kind: 'ad', content: creative.id, reason } }));
    showToast({ message: 'Thanks. Your report has been sent.' });
    onSent?.();
  }
  return (
    <ReportSheet
      isOpen={isOpen}
      title="Report this ad"
      message={`What’s wrong with this ad from ${creative.advertiser}?`}
      reasons={REASONS}
      onSubmit={sendReport}
      onClose={onClose}
    />
  );
}
