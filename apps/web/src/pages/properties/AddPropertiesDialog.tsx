import { id, newProperties, type HouseModel } from '@progress/api';
import { LIMITS, propertyKind } from '@progress/domain';
import { Alert, Radio, Group, Select, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { z } from 'zod';
import { useRouteMutation } from '../../api/hooks';
import { useProject } from '../../app/context';
import { FormDialog } from '../../components/FormDialog';
import { complain } from '../../forms/describeIssue';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';
import { expandCodeRange, readCodeList } from './propertyCodes';

const { code } = newProperties.element.shape;
const modelId = id.nullable();
const values = { limit: LIMITS.propertiesPerRequest, length: LIMITS.shortText };

const additionSchema = z
  .discriminatedUnion('way', [
    z.object({ way: z.literal('range'), first: code, last: code, modelId }),
    z.object({ way: z.literal('list'), list: z.string().regex(/\S/), modelId }),
  ])
  .transform((fields, context) => {
    if (fields.way === 'list') {
      const rows = newProperties.safeParse(
        readCodeList(fields.list).map((row) => ({ ...row, modelId: fields.modelId })),
      );
      return rows.data ?? complain(context, { text: 'properties.badList', values }, 'list');
    }
    const range = expandCodeRange(fields.first, fields.last);
    return 'codes' in range
      ? range.codes.map((each) => ({ code: each, modelId: fields.modelId }))
      : complain(context, { text: `properties.badRange.${range.problem}`, values }, 'last');
  });

const sample = (codes: string[]) =>
  (codes.length > 5 ? [...codes.slice(0, 3), '…', codes.at(-1)] : codes).join(', ');

export function AddPropertiesDialog({ models, onClose }: { models: HouseModel[]; onClose: () => void }) {
  const t = useText();
  const project = useProject();
  const kind = propertyKind(project.type);
  const { form, submit } = useSchemaForm(additionSchema, {
    way: kind === 'lot' ? 'range' : 'list',
    first: '',
    last: '',
    list: '',
    modelId: null,
  });
  const add = useRouteMutation('addProperties', { onSuccess: onClose });
  const preview = additionSchema.safeParse(form.values).data;

  return (
    <FormDialog
      title={t(`properties.add.${kind}`)}
      submitLabel={t('common.add')}
      write={add}
      onSubmit={submit((body) => add.mutate({ params: { projectId: project.id }, body }))}
      onClose={onClose}
    >
      <Radio.Group aria-label={t('properties.way')} {...form.getInputProps('way')}>
        <Group>
          <Radio value="range" label={t('properties.range')} />
          <Radio value="list" label={t('properties.list')} />
        </Group>
      </Radio.Group>
      {form.values.way === 'range' ? (
        <SimpleGrid cols={2}>
          <TextInput
            label={t('properties.first')}
            placeholder="A-001"
            data-autofocus
            {...form.getInputProps('first')}
          />
          <TextInput label={t('properties.last')} placeholder="A-120" {...form.getInputProps('last')} />
        </SimpleGrid>
      ) : (
        <Textarea
          label={t('properties.codes')}
          description={t('properties.codesHint')}
          rows={6}
          data-autofocus
          {...form.getInputProps('list')}
        />
      )}
      {models.length > 0 && (
        <Select
          label={t('models.model')}
          placeholder={t('models.noModel')}
          data={models.map((model) => ({ value: model.id, label: model.name }))}
          {...form.getInputProps('modelId')}
        />
      )}
      {preview && (
        <Alert
          color="indigo"
          role="status"
          title={t(`terms.propertyCount.${kind}`, { count: preview.length })}
        >
          {sample(preview.map((row) => row.code))}
        </Alert>
      )}
    </FormDialog>
  );
}
