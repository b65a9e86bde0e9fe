import type { Property } from '@progress/api';
import { budgetProgress, propertyKind } from '@progress/domain';
import { Button, Card, Flex, Stack, Text, Title } from '@mantine/core';
import { ArrowLeft } from 'react-feather';
import { useProject } from '../../app/context';
import { BudgetFigures } from '../../components/BudgetFigures';
import { dotted } from '../../components/labels';
import { useFormat, useText } from '../../i18n';
import { TickDial } from './TickDial';

interface Props {
  /** Absent for the whole project. */
  property: Property | undefined;
  onWiden: (() => void) | undefined;
}

export function HeadlineCard({ property, onWiden }: Props) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const { totalBudget, executedAmount, lastProgressAt } = property ?? project;
  const latest = lastProgressAt
    ? t('progress.lastApproved', { date: format.date(lastProgressAt, project.timeZone) })
    : t(project.itemCount === 0 ? 'progress.noBudget' : 'progress.nothingApproved');
  return (
    <Card component="section" aria-label={t('progress.approved')}>
      <Flex
        direction={{ base: 'column', sm: 'row' }}
        align="center"
        gap={{ base: 'md', sm: 48 }}
        px={{ sm: 'md' }}
      >
        <TickDial progress={budgetProgress(executedAmount, totalBudget)} />
        <Stack w="100%">
          <div>
            <Title order={2}>
              {property
                ? `${t(`terms.property.${propertyKind(project.type)}`)} ${property.code}`
                : t('progress.approved')}
            </Title>
            <Text size="sm" c="dimmed">
              {dotted(property?.description, latest)}
            </Text>
          </div>
          <BudgetFigures
            totalBudget={totalBudget}
            executedAmount={executedAmount}
            currency={project.currency}
          />
          {onWiden && (
            <Button
              variant="default"
              w="fit-content"
              leftSection={<ArrowLeft size={16} aria-hidden />}
              onClick={onWiden}
            >
              {t('terms.wholeProject')}
            </Button>
          )}
        </Stack>
      </Flex>
    </Card>
  );
}
