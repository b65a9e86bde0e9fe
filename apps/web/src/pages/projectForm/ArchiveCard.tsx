import { Button, Card, Group, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { useRouteMutation } from '../../api/hooks';
import { useProject } from '../../app/context';
import { FormDialog } from '../../components/FormDialog';
import { useText } from '../../i18n';

export function ArchiveCard() {
  const t = useText();
  const { id: projectId, name, archived } = useProject();
  const [asking, setAsking] = useState(false);
  const change = useRouteMutation('changeProject', { onSuccess: () => setAsking(false) });
  const action = archived ? 'restore' : 'archive';
  return (
    <Card>
      <Group justify="space-between">
        <div>
          <Title order={2}>{t(`projects.${action}.title`)}</Title>
          <Text size="sm" c="dimmed">
            {t(`projects.${action}.hint`)}
          </Text>
        </div>
        <Button variant="default" onClick={() => setAsking(true)}>
          {t(`projects.${action}.button`)}
        </Button>
      </Group>
      {asking && (
        <FormDialog
          title={t(`projects.${action}.question`, { name })}
          submitLabel={t(`projects.${action}.button`)}
          write={change}
          onSubmit={() => change.mutate({ params: { projectId }, body: { archived: !archived } })}
          onClose={() => setAsking(false)}
        >
          <Text>{t(`projects.${action}.hint`)}</Text>
        </FormDialog>
      )}
    </Card>
  );
}
