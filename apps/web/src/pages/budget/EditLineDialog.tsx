import { lineIdOf } from '@progress/domain';
import { Alert, Skeleton } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useMemo } from 'react';
import { callRoute } from '../../api/callRoute';
import { useRouteQuery, useWrite } from '../../api/hooks';
import { useProject } from '../../app/context';
import { ErrorAlert } from '../../components/ErrorAlert';
import { FormDialog } from '../../components/FormDialog';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';
import { LineFields } from './LineFields';
import { lineEdit, lineSchema, lineValues, type LineInput } from './lineSchema';
import { MoneyEffect } from './MoneyEffect';
import { isLocked, type ShownLine } from './shownLine';

export function EditLineDialog({ line, onClose }: { line: ShownLine; onClose: () => void }) {
  const t = useText();
  const { id: projectId, currency } = useProject();
  const { modelId } = line;
  const params = { projectId, lineId: lineIdOf(line.id) };
  const schema = useMemo(() => lineSchema(currency), [currency]);
  const { form, submit } = useSchemaForm(schema, lineValues(line, currency));
  const before = schema.parse(form.getInitialValues());

  const typed = schema.shape.pricing.safeParse(form.values.pricing).data;
  const repricing = typed && lineEdit(before, { ...before, pricing: typed }).pricing;
  const [restingOn] = useDebouncedValue(form.values.pricing, 250);
  const effect = useRouteQuery(
    'previewLineChange',
    { params, body: repricing ?? {} },
    { enabled: Boolean(repricing) && restingOn === form.values.pricing },
  );

  const save = useWrite(
    async (after: LineInput) => {
      const { pricing, naming } = lineEdit(before, after);
      const body = { ...naming, ...pricing };
      if (modelId) await callRoute('changeModelLine', { params: { ...params, modelId }, body });
      else await callRoute('changeItem', { params: { projectId, itemId: line.id }, body });
    },
    { onSuccess: onClose },
  );

  return (
    <FormDialog
      title={t('budget.edit')}
      size="lg"
      submitLabel={t('common.save')}
      write={save}
      // No change to money is saved before its effect is on screen.
      disabled={Boolean(repricing) && !effect.isSuccess}
      onSubmit={submit(save.mutate)}
      onClose={onClose}
    >
      {modelId && (
        <Alert color="indigo" role="note">
          {t('budget.ofModel')}
        </Alert>
      )}
      <LineFields form={form} locked={isLocked(line)} ofModel={modelId !== null} />
      {repricing && effect.isPending && <Skeleton h={96} />}
      {repricing && effect.isSuccess && <MoneyEffect {...effect.data} />}
      {repricing && <ErrorAlert error={effect.error} />}
    </FormDialog>
  );
}
