import { callRoute } from '../../api/callRoute';
import { useFilePreview } from './useFilePreview';

export function useBudgetPreview(currency: string) {
  return useFilePreview(
    ({ body, query }, config) =>
      callRoute('previewBudgetFile', { body, query: { ...query, currency } }, config),
    currency,
  );
}
