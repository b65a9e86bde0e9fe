import { modelName, type HouseModel } from '@progress/api';
import { TextInput } from '@mantine/core';
import { callRoute } from '../../api/callRoute';
import { useWrite } from '../../api/hooks';
import { useProject } from '../../app/context';
import { FormDialog } from '../../components/FormDialog';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';

interface Props {
  /** The model to rename. With none, a new one is made. */
  model?: HouseModel;
  onSaved: (model: HouseModel) => void;
  onClose: () => void;
}

export function ModelNameDialog({ model, onSaved, onClose }: Props) {
  const t = useText();
  const { id: projectId } = useProject();
  const { form, submit } = useSchemaForm(modelName, { name: model?.name ?? '' });
  const save = useWrite(
    (body: { name: string }) =>
      model
        ? callRoute('renameModel', { params: { projectId, modelId: model.id }, body })
        : callRoute('addModel', { params: { projectId }, body }),
    { onSuccess: onSaved },
  );
  return (
    <FormDialog
      title={model ? t('common.editNamed', { name: model.name }) : t('models.new')}
      submitLabel={t('common.save')}
      write={save}
      onSubmit={submit(save.mutate)}
      onClose={onClose}
    >
      <TextInput label={t('account.name')} data-autofocus {...form.getInputProps('name')} />
    </FormDialog>
  );
}
