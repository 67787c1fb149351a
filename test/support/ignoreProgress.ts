import type { ReportProgress } from '@/services/reportProgress';

export const ignoreProgress: ReportProgress = async () => {};
