import { Button, Card, Checkbox, Stack } from '@mantine/core';
import { useRouteMutation } from '../../api/hooks';
import { useProject } from '../../app/context';
import { announce } from '../../components/announce';
import { ErrorAlert } from '../../components/ErrorAlert';
import { PageHeader } from '../../components/PageHeader';
import { changedFields } from '../../forms/changedFields';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';
import { ArchiveCard } from './ArchiveCard';
import { ProjectFields } from './ProjectFields';
import { projectSchema, projectValues, type ProjectInput } from './projectSchema';
import { SiteFields } from './SiteFields';

export default function ProjectSettingsPage() {
  const t = useText();
  const project = useProject();
  const { form, submit } = useSchemaForm(projectSchema, projectValues(project));
  const change = useRouteMutation('changeProject', { onSuccess: () => announce(t('common.saved')) });

  function save(input: ProjectInput) {
    const saved = form.getValues();
    const body = changedFields(projectSchema.parse(form.getInitialValues()), input);
    change.mutate(
      { params: { projectId: project.id }, body },
      { onSuccess: () => form.setInitialValues(saved) },
    );
  }

  return (
    <Stack maw={920}>
      <PageHeader order={2} title={t('common.tab.settings')} />
      <form noValidate onSubmit={submit(save)}>
        <Stack>
          <ProjectFields form={form} project={project} />
          <SiteFields form={form} />
          <Card>
            <Checkbox
              label={t('projects.selfReview')}
              description={t('projects.selfReviewHint')}
              {...form.getInputProps('allowSelfReview', { type: 'checkbox' })}
            />
          </Card>
          <ErrorAlert error={change.error} />
          <Button type="submit" size="md" w="fit-content" mb="lg" loading={change.isPending}>
            {t('common.save')}
          </Button>
        </Stack>
      </form>
      <ArchiveCard />
    </Stack>
  );
}
