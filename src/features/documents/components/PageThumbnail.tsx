import { getFileKind } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { Thumbnail } from '../../files/components/Thumbnail';
import { getFileSymbol } from '../../files/getFileSymbol';
import type { FileSource } from '../../files/hooks/useFileUri';

interface PageThumbnailProps {
  source: FileSource | null;
  mime: string;
  size?: number;
}

/** A photo's thumbnail, or the symbol of another kind of file. */
export function PageThumbnail({
  source,
  mime,
  size,
}: PageThumbnailProps): ReactElement {
  return (
    <Thumbnail
      source={getFileKind(mime) === 'image' ? source : null}
      icon={getFileSymbol(mime).icon}
      size={size}
    />
  );
}
