import { id, propertyChange, type HouseModel, type Property } from '@progress/api';
import { SimpleGrid, TextInput } from '@mantine/core';
import type { z } from 'zod';
import { callRoute } from '../../api/callRoute';
import { useWrite } from '../../api/hooks';
import { FormDialog } from '../../components/FormDialog';
import { FilterSelect } from '../../components/filters/FilterSelect';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';

const editSchema = propertyChange.extend({ modelId: id.nullable() });

interface Props {
  property: Property;
  models: HouseModel[];
  onClose: () => void;
}

export function PropertyDialog({ property, models, onClose }: Props) {
  const t = useText();
  const { id: propertyId, projectId, code, block, description } = property;
  const { form, submit } = useSchemaForm(editSchema, { code, block, description, modelId: property.modelId });
  const save = useWrite(
    async ({ modelId, ...body }: z.output<typeof editSchema>) => {
      if (modelId !== property.modelId) {
        await callRoute('assignModel', {
          params: { projectId },
          body: { modelId, propertyIds: [propertyId] },
        });
      }
      await callRoute('changeProperty', { params: { projectId, propertyId }, body });
    },
    { onSuccess: onClose },
  );
  return (
    <FormDialog
      title={t('common.editNamed', { name: code })}
      submitLabel={t('common.save')}
      write={save}
      onSubmit={submit(save.mutate)}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <TextInput label={t('terms.code')} data-autofocus {...form.getInputProps('code')} />
        <TextInput label={t('properties.block')} {...form.getInputProps('block')} />
      </SimpleGrid>
      <TextInput label={t('terms.description')} {...form.getInputProps('description')} />
      {models.length > 0 && (
        <FilterSelect
          label={t('models.model')}
          placeholder={t('models.noModel')}
          data={models.map((model) => ({ value: model.id, label: model.name }))}
          {...form.getInputProps('modelId')}
        />
      )}
    </FormDialog>
  );
}
