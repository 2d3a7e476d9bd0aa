import type { ApiSchemas } from '../services/api/client';
import { callApi } from './session';
import { showToast } from './toasts';

export async function sendReport(report: ApiSchemas['Report']): Promise<void> {
  await callApi((api) => api.POST('/reports', { body: report }));
  showToast({ message: 'Thanks. Your report has been sent.' });
}
