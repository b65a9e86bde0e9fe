import type { Project } from '@progress/api';
import { propertyKind, type ProjectType } from '@progress/domain';
import { Anchor, Card, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { Box, Home, Tool, Truck, type Icon } from 'react-feather';
import { Link } from 'react-router';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormat, useText } from '../../i18n';
import classes from './ProjectTile.module.css';

const ICONS: Record<ProjectType, Icon> = { housing: Home, remodel: Tool, infrastructure: Truck, other: Box };

export function ProjectTile({ project }: { project: Project }) {
  const t = useText();
  const format = useFormat();
  const { currency, propertyCount: count, lastProgressAt } = project;
  const Glyph = ICONS[project.type];
  return (
    <Card component="article" className={classes.tile}>
      <Group wrap="nowrap" align="flex-start" gap="sm" mb="md">
        <ThemeIcon color="indigo" variant="light" size={44} className="ornament">
          <Glyph size={20} aria-hidden />
        </ThemeIcon>
        <div>
          <Title order={2} size="h3">
            <Anchor component={Link} to={`/projects/${project.id}`} inherit c="ink" className={classes.link}>
              {project.name}
            </Anchor>
          </Title>
          <Text size="xs" c="dimmed">
            {t(`terms.projectType.${project.type}`)}
            {count > 0 && ` · ${t(`terms.propertyCount.${propertyKind(project.type)}`, { count })}`}
          </Text>
        </div>
      </Group>
      <Stack gap={4} mt="auto">
        <Text className="headline" lh={1.2}>
          {format.money(project.executedAmount, currency)}
        </Text>
        <Text size="sm" c="dimmed">
          {t('projects.executedOf', { budget: format.money(project.totalBudget, currency) })}
        </Text>
        <ProgressBar progress={project.progress} />
        <Text size="xs" c="dimmed">
          {lastProgressAt
            ? t('projects.lastProgress', { date: format.date(lastProgressAt, project.timeZone) })
            : t('projects.noProgress')}
        </Text>
      </Stack>
    </Card>
  );
}
