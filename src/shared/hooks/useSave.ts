import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../services/ServicesContext';

interface SaveOptions {
  successText?: string;
  onSaved?: () => void;
}

interface Save {
  isSaving: boolean;
  runSave: (saveChange: () => Promise<unknown>, options?: SaveOptions) => void;
}

/** Runs a store action for a tap. It ignores taps meanwhile, and reports success only after storing. */
export function useSave(): Save {
  const { t } = useTranslation();
  const { logger } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function saveAndReport(
    saveChange: () => Promise<unknown>,
    { successText, onSaved }: SaveOptions,
  ): Promise<void> {
    isRunning.current = true;
    setIsSaving(true);
    try {
      await saveChange();
    } catch (error) {
      logger.warn('Could not store a change', error);
      showToast('danger', t('common.saveFailed'));
      return;
    } finally {
      isRunning.current = false;
      setIsSaving(false);
    }
    if (successText) {
      showToast('success', successText);
    }
    onSaved?.();
  }

  return {
    isSaving,
    runSave(saveChange, options = {}) {
      if (!isRunning.current) {
        void saveAndReport(saveChange, options);
      }
    },
  };
}
