import type { HouseModel, Property } from '@progress/api';
import { Alert, Text } from '@mantine/core';
import { useState } from 'react';
import { callRoute } from '../../api/callRoute';
import { useWrite } from '../../api/hooks';
import { useProject } from '../../app/context';
import { FormDialog } from '../../components/FormDialog';
import { PropertyChecklist } from '../../components/PropertyChecklist';
import { useFormat, useText } from '../../i18n';

interface Props {
  model: HouseModel;
  models: HouseModel[];
  lots: Property[];
  onClose: () => void;
}

export function ApplyModelDialog({ model, models, lots, onClose }: Props) {
  const t = useText();
  const format = useFormat();
  const { id: projectId, currency } = useProject();
  // Only what is ticked or unticked here counts, whatever others change while the dialog is open.
  const [initial] = useState(
    () => new Set(lots.filter((lot) => lot.modelId === model.id).map((lot) => lot.id)),
  );
  const [chosenIds, setChosenIds] = useState([...initial]);
  const chosen = new Set(chosenIds);
  const gaining = lots.filter((lot) => chosen.has(lot.id) && !initial.has(lot.id));
  const losing = lots.filter((lot) => !chosen.has(lot.id) && initial.has(lot.id));

  const modelOf = (lot: Property) => models.find(({ id }) => id === lot.modelId);
  const replaced = gaining.filter(modelOf).length;
  const budgetChange = [...gaining, ...losing].reduce(
    (sum, lot) => sum - (modelOf(lot)?.amount ?? 0),
    gaining.length * model.amount,
  );

  const assign = async (modelId: string | null, some: Property[]) => {
    if (some.length === 0) return;
    await callRoute('assignModel', {
      params: { projectId },
      body: { modelId, propertyIds: some.map((lot) => lot.id) },
    });
  };
  const apply = useWrite<void, void>(
    async () => {
      await assign(null, losing);
      await assign(model.id, gaining);
    },
    { onSuccess: onClose },
  );

  return (
    <FormDialog
      title={t('models.lotsOf', { name: model.name })}
      size="lg"
      submitLabel={t('common.save')}
      write={apply}
      onSubmit={() => apply.mutate()}
      onClose={onClose}
    >
      {lots.length === 0 ? (
        <Text>{t('models.noLots')}</Text>
      ) : (
        <PropertyChecklist
          properties={lots}
          value={chosenIds}
          onChange={setChosenIds}
          noteOf={(lot) => (lot.modelId === model.id ? undefined : modelOf(lot)?.name)}
        />
      )}
      {gaining.length + losing.length > 0 && (
        <Alert
          role="status"
          color={replaced + losing.length > 0 ? 'yellow' : 'indigo'}
          title={
            <>
              {t('terms.budget')}:{' '}
              <span className="signed">{format.moneyChange(budgetChange, currency)}</span>
            </>
          }
        >
          {[
            gaining.length > 0 && t('models.gaining', { count: gaining.length }),
            replaced > 0 && t('models.replaced', { count: replaced }),
            losing.length > 0 && t('models.losing', { count: losing.length }),
          ]
            .filter(Boolean)
            .join(' ')}
        </Alert>
      )}
    </FormDialog>
  );
}
