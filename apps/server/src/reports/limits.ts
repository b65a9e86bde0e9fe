import { ApiError, REPORT_LIMITS } from '@progress/api';

export function requireWithin(limit: keyof typeof REPORT_LIMITS, count: number): void {
  if (count > REPORT_LIMITS[limit]) throw new ApiError('report_too_large', { limit: REPORT_LIMITS[limit] });
}
