import { Card, Group, Radio, SimpleGrid, Stack, Text, Textarea, TextInput, Title } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useText } from '../../i18n';
import { writePosition } from '../../site/readPosition';
import { FencePreview } from './FencePreview';
import { MyPositionButton } from './MyPositionButton';
import { OutlineFileField } from './OutlineFileField';
import { FENCE_KINDS, siteSchema, type ProjectValues } from './projectSchema';

export function SiteFields({ form }: { form: UseFormReturnType<ProjectValues> }) {
  const t = useText();
  const site = form.values.fence;
  return (
    <Card>
      <Title order={2}>{t('site.title')}</Title>
      <Text size="sm" c="dimmed" mb="md">
        {t('site.hint')}
      </Text>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
        <Stack>
          <Radio.Group label={t('site.fence')} {...form.getInputProps('fence.kind')}>
            <Group mt="xs">
              {FENCE_KINDS.map((kind) => (
                <Radio key={kind} value={kind} label={t(`site.kind.${kind}`)} />
              ))}
            </Group>
          </Radio.Group>
          {site.kind === 'circle' && (
            <>
              <TextInput
                label={t('site.position')}
                description={t('site.positionHint')}
                placeholder="19.4326, -99.1332"
                {...form.getInputProps('fence.position')}
              />
              <MyPositionButton
                onPosition={(position) => form.setFieldValue('fence.position', writePosition(position))}
              />
            </>
          )}
          {(site.kind === 'line' || site.kind === 'area') && (
            <Textarea
              label={t('site.points')}
              description={t('site.pointsHint')}
              placeholder={'19.4326, -99.1332\n19.4401, -99.1287'}
              rows={5}
              resize="vertical"
              {...form.getInputProps('fence.points')}
              onBlur={() => site.points && form.validateField('fence.points')}
            />
          )}
          {site.kind === 'file' && (
            <OutlineFileField
              hasOutline={site.shape !== null}
              onChange={(shape) => form.setFieldValue('fence.shape', shape)}
              error={form.errors['fence.shape']}
            />
          )}
          <TextInput
            label={t(site.kind === 'circle' ? 'site.radius' : 'site.margin')}
            inputMode="decimal"
            {...form.getInputProps('fence.radius')}
          />
        </Stack>
        <FencePreview fence={siteSchema.safeParse(site).data} />
      </SimpleGrid>
    </Card>
  );
}
