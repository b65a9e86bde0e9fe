import { priceLine, PROGRESS_MODES, toMajorUnits, type ProgressMode } from '@progress/domain';
import { Autocomplete, Grid, Group, Radio, Text, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { PropertySelect } from '../../components/PropertySelect';
import { editableNumber } from '../../forms/typedNumber';
import { useFormat, useText } from '../../i18n';
import { pricingSchema, type LineValues } from './lineSchema';

interface Props {
  form: UseFormReturnType<LineValues>;
  /** Approved progress fixes the mode, the unit and the property. */
  locked?: boolean;
  ofModel: boolean;
}

export function LineFields({ form, locked, ofModel }: Props) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const { currency } = project;
  const { data: chapters = [] } = useRouteQuery('listChapters', { params: { projectId: project.id } });
  const { pricing } = form.values;
  const read = pricingSchema(currency).safeParse(pricing).data;
  const amount = read && priceLine(read).amount;

  /** Another mode keeps the item worth the same. */
  function changeMode(mode: ProgressMode) {
    const next = { ...pricing, mode };
    if (amount !== undefined) {
      next.amount = editableNumber(toMajorUnits(amount, currency));
      const measured = pricingSchema(currency).safeParse({ ...pricing, mode: 'units' }).data;
      if (!measured || priceLine(measured).amount !== amount)
        Object.assign(next, { quantity: '1', unitPrice: next.amount });
    }
    form.setFieldValue('pricing', next);
  }

  return (
    <Grid>
      <Grid.Col span={12}>
        <Textarea
          label={t('terms.description')}
          autosize
          maxRows={6}
          data-autofocus
          {...form.getInputProps('description')}
        />
      </Grid.Col>
      <Grid.Col span={4}>
        <TextInput label={t('terms.code')} {...form.getInputProps('code')} />
      </Grid.Col>
      <Grid.Col span={8}>
        <Autocomplete
          label={t('terms.chapter')}
          limit={8}
          openOnFocus={false}
          data={chapters.map(({ chapter }) => chapter).filter(Boolean)}
          {...form.getInputProps('chapter')}
        />
      </Grid.Col>
      {!ofModel && project.propertyCount > 0 && (
        <Grid.Col span={12}>
          <PropertySelect
            project={project}
            placeholder={t('terms.generalWorks')}
            disabled={locked}
            {...form.getInputProps('propertyId')}
          />
        </Grid.Col>
      )}
      <Grid.Col span={12}>
        <Radio.Group
          label={t('budget.mode')}
          description={locked && t('budget.locked')}
          value={pricing.mode}
          onChange={changeMode}
          disabled={locked}
        >
          <Group mt="xs">
            {PROGRESS_MODES.toReversed().map((mode) => (
              <Radio key={mode} value={mode} label={t(`terms.mode.${mode}`)} />
            ))}
          </Group>
        </Radio.Group>
      </Grid.Col>
      {pricing.mode === 'units' ? (
        <>
          <Grid.Col span={{ base: 7, xs: 4 }}>
            <TextInput
              label={t('terms.quantity')}
              inputMode="decimal"
              {...form.getInputProps('pricing.quantity')}
            />
          </Grid.Col>
          <Grid.Col span={{ base: 5, xs: 3 }}>
            <TextInput
              label={t('terms.unit')}
              placeholder="m²"
              disabled={locked}
              {...form.getInputProps('pricing.unit')}
            />
          </Grid.Col>
          <Grid.Col span={{ base: 12, xs: 5 }}>
            <TextInput
              label={`${t('terms.unitPrice')} (${currency})`}
              inputMode="decimal"
              {...form.getInputProps('pricing.unitPrice')}
            />
          </Grid.Col>
        </>
      ) : (
        <Grid.Col span={12}>
          <TextInput
            label={`${t('terms.amount')} (${currency})`}
            inputMode="decimal"
            {...form.getInputProps('pricing.amount')}
          />
        </Grid.Col>
      )}
      <Grid.Col span={12}>
        <Text ta="right" fw={600}>
          {t('terms.amount')}: {amount === undefined ? '–' : format.money(amount, currency)}
        </Text>
      </Grid.Col>
    </Grid>
  );
}
