import { LIMITS, type SiteShape } from '@progress/domain';
import { FileInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Upload } from 'react-feather';
import { useText } from '../../i18n';
import { readOutlineFile, type OutlineProblem } from '../../site/readOutline';

interface Props {
  hasOutline: boolean;
  onChange: (shape: SiteShape | null) => void;
  error?: ReactNode;
}

export function OutlineFileField({ hasOutline, onChange, error }: Props) {
  const t = useText();
  const [problem, setProblem] = useState<OutlineProblem | null>(null);

  async function read(file: File) {
    const outline = readOutlineFile(await file.text().catch(() => ''));
    setProblem('problem' in outline ? outline.problem : null);
    onChange('shape' in outline ? outline.shape : null);
  }

  return (
    <FileInput
      label={t('site.file')}
      description={t('site.fileHint')}
      placeholder={t(hasOutline ? 'site.replaceFile' : 'site.chooseFile')}
      accept=".geojson,.json,.kml"
      leftSection={<Upload size={16} aria-hidden />}
      error={problem ? t(`site.problem.${problem}`, { limit: LIMITS.shapePoints }) : error}
      onChange={(file) => file && void read(file)}
    />
  );
}
