import type { ReactElement } from 'react';
import { ReportSheet } from '../../components/ReportSheet';
import type { AdCreative } from '../../services/ads';
import type { ApiSchemas } from '../../services/api/client';
import { sendReport } from '../../stores/reports';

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
  return (
    <ReportSheet
      isOpen={isOpen}
      title="Report this ad"
      message={`What’s wrong with this ad from ${creative.advertiser}?`}
      reasons={REASONS}
      onSubmit={(reason) => sendReport({ kind: 'ad', content: creative.id, reason }).then(onSent)}
      onClose={onClose}
    />
  );
}
