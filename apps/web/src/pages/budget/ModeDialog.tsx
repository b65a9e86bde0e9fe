import { PROGRESS_MODES, type ProgressMode } from '@progress/domain';
import { Radio, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useRouteMutation } from '../../api/hooks';
import { useProject } from '../../app/context';
import { FormDialog } from '../../components/FormDialog';
import { useText } from '../../i18n';

interface Props {
  lineIds: string[];
  onChanged: () => void;
  onClose: () => void;
}

export function ModeDialog({ lineIds, onChanged, onClose }: Props) {
  const t = useText();
  const params = { projectId: useProject().id };
  const [chosen, setChosen] = useState<ProgressMode>('percent');
  const change = useRouteMutation('changeModes', { onSuccess: onChanged });
  return (
    <FormDialog
      title={t('budget.changeMode')}
      submitLabel={t('common.save')}
      write={change}
      onSubmit={() => change.mutate({ params, body: { lineIds, mode: chosen } })}
      onClose={onClose}
    >
      <Radio.Group label={t('budget.mode')} value={chosen} onChange={setChosen}>
        <Stack gap="xs" mt="xs">
          {PROGRESS_MODES.toReversed().map((mode) => (
            <Radio
              key={mode}
              value={mode}
              label={t(`terms.mode.${mode}`)}
              description={t(`budget.modeHint.${mode}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
      <Text size="sm">{t('budget.changeModeHint')}</Text>
    </FormDialog>
  );
}
