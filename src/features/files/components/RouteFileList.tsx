import type { RouteFile } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { RouteFileRow } from './RouteFileRow';

export function RouteFileList({
  files,
}: {
  files: RouteFile[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (files.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel text={t('files.title')} />
      <RowGroup>
        {files.map(file => (
          <RouteFileRow key={file.id} file={file} />
        ))}
      </RowGroup>
    </>
  );
}
