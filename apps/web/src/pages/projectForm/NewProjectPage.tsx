import type { NewLine } from '@progress/api';
import { Button, Card, Checkbox, Group, Stack, Text, Title } from '@mantine/core';
import { useRef, useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { callRoute } from '../../api/callRoute';
import { useWrite } from '../../api/hooks';
import { useUser } from '../../app/context';
import { ErrorAlert } from '../../components/ErrorAlert';
import { PageHeader } from '../../components/PageHeader';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';
import { PastedQuote } from '../import/PastedQuote';
import { ProjectFields } from './ProjectFields';
import { projectSchema, projectValues, type ProjectInput } from './projectSchema';
import { SiteFields } from './SiteFields';

export default function NewProjectPage() {
  const t = useText();
  const user = useUser();
  const navigate = useNavigate();
  const { form, submit } = useSchemaForm(projectSchema, projectValues());
  const { type, currency, allowSelfReview: worksAlone } = form.values;
  const [quote, setQuote] = useState<NewLine[] | null>([]);
  const quoteLines = type === 'remodel' ? quote : [];
  // If a later step fails, trying again must not leave a second project or a second copy of the quote.
  const createdId = useRef<string>(undefined);

  const create = useWrite(
    async (body: ProjectInput) => {
      const project = await (createdId.current
        ? callRoute('changeProject', { params: { projectId: createdId.current }, body })
        : callRoute('createProject', { body }));
      const params = { projectId: project.id };
      createdId.current = project.id;
      if (worksAlone) {
        await callRoute('setMember', {
          params: { ...params, userId: user.id },
          body: { role: 'capturer', canReview: true },
        });
      }
      if (quoteLines?.length && project.itemCount === 0)
        await callRoute('addItems', { params, body: quoteLines });
      return project;
    },
    {
      onSuccess: ({ id }) => void navigate(`/projects/${id}/${type === 'housing' ? 'properties' : 'budget'}`),
    },
  );

  return (
    <form noValidate onSubmit={submit(create.mutate)}>
      <Stack maw={920}>
        <PageHeader title={t('projects.new')} />
        <ProjectFields form={form} />
        <SiteFields form={form} />
        {/* Hidden and not removed, so that a look at another type keeps the pasted text. */}
        <Card display={type === 'remodel' ? undefined : 'none'}>
          <Title order={2} mb="xs">
            {t('projects.quote')}
          </Title>
          {currency ? (
            <PastedQuote currency={currency} onChange={setQuote} />
          ) : (
            <Text size="sm" c="dimmed">
              {t('projects.quoteNeedsCurrency')}
            </Text>
          )}
        </Card>
        <Card>
          <Checkbox
            label={t('projects.worksAlone')}
            description={t('projects.worksAloneHint')}
            {...form.getInputProps('allowSelfReview', { type: 'checkbox' })}
          />
        </Card>
        <ErrorAlert error={create.error} />
        <Group gap="xs">
          <Button type="submit" size="md" loading={create.isPending} disabled={quoteLines === null}>
            {t('projects.create')}
          </Button>
          <Button component={Link} to="/" variant="subtle" size="md">
            {t('common.cancel')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
