import { KILOBYTE, MEGABYTE } from '@kilopost/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives "212 kB" or "20.1 MB". It rounds up, so a refused size never reads as the limit. */
export function useFileSizeFormatter(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  return sizeBytes =>
    sizeBytes < MEGABYTE
      ? t('files.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
      : t('files.megabytes', {
          size: Math.ceil((10 * sizeBytes) / MEGABYTE) / 10,
        });
}
