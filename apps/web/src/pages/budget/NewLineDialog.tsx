import type { BudgetLine } from '@progress/api';
import { useMemo } from 'react';
import { callRoute } from '../../api/callRoute';
import { useWrite } from '../../api/hooks';
import { useProject } from '../../app/context';
import { announce } from '../../components/announce';
import { FormDialog } from '../../components/FormDialog';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';
import { LineFields } from './LineFields';
import { lineSchema, lineValues, type LineInput } from './lineSchema';

interface Props {
  place: Partial<Pick<BudgetLine, 'chapter' | 'propertyId' | 'modelId'>>;
  onClose: () => void;
}

export function NewLineDialog({ place, onClose }: Props) {
  const t = useText();
  const { id: projectId, currency } = useProject();
  const { modelId } = place;
  const schema = useMemo(() => lineSchema(currency), [currency]);
  const { form, submit } = useSchemaForm(schema, lineValues(place, currency));
  const add = useWrite(
    async ({ pricing, propertyId, ...names }: LineInput) => {
      const line = { ...names, ...pricing };
      if (modelId) await callRoute('addModelLines', { params: { projectId, modelId }, body: [line] });
      else await callRoute('addItems', { params: { projectId }, body: [{ ...line, propertyId }] });
    },
    {
      onSuccess: () => {
        announce(t('budget.added'));
        onClose();
      },
    },
  );
  return (
    <FormDialog
      title={t('budget.add')}
      size="lg"
      submitLabel={t('common.add')}
      write={add}
      onSubmit={submit(add.mutate)}
      onClose={onClose}
    >
      <LineFields form={form} ofModel={Boolean(modelId)} />
    </FormDialog>
  );
}
