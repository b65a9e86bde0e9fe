import { ApiError } from '@progress/api';
import { lineIdOf } from '@progress/domain';
import { Text } from '@mantine/core';
import { callRoute } from '../../api/callRoute';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { ErrorAlert } from '../../components/ErrorAlert';
import { RemoveDialog } from '../../components/RemoveDialog';
import { useText } from '../../i18n';
import { MoneyEffect } from './MoneyEffect';
import { isLocked, shortName, type ShownLine } from './shownLine';

export function RemoveLineDialog({ line, onClose }: { line: ShownLine; onClose: () => void }) {
  const t = useText();
  const { id: projectId } = useProject();
  const { modelId } = line;
  const models = useRouteQuery('listModels', { params: { projectId } }, { enabled: modelId !== null });
  const items = modelId ? models.data?.find((model) => model.id === modelId)?.lotCount : 1;
  const locked = isLocked(line);
  const remove = () =>
    modelId
      ? callRoute('removeModelLine', { params: { projectId, modelId, lineId: lineIdOf(line.id) } })
      : callRoute('removeItem', { params: { projectId, itemId: line.id } });

  return (
    <RemoveDialog
      name={shortName(line)}
      remove={remove}
      disabled={locked || items === undefined}
      onClose={onClose}
    >
      {modelId && <Text>{t('budget.ofModel')}</Text>}
      <ErrorAlert error={locked ? new ApiError('item_has_progress') : models.error} />
      {!locked && items !== undefined && (
        <MoneyEffect items={items} budgetChange={-line.amount * items} executedChange={0} />
      )}
    </RemoveDialog>
  );
}
