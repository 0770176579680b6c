import {
  hasWrongCheckDigit,
  isAttachmentOpen,
  normaliseUnitNumber,
  type Unit,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { translateErrorCode } from '../../../i18n/translateErrorCode';
import { showToast } from '../../../shared/components/ToastHost';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';

export interface AttachForm {
  text: string;
  errorText: string | undefined;
  isAttaching: boolean;
  /** The unit whose attach awaits the backend's answer. */
  awaitedUnitId: string | null;
  changeText: (text: string) => void;
  attachByNumber: (text: string) => void;
}

export function useAttachForm(): AttachForm {
  const { t } = useTranslation();
  const { units } = useStores();
  const { isSaving, runSave } = useSave();
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [awaitedUnitId, setAwaitedUnitId] = useState<string | null>(null);
  const navigation = useNavigation();

  function changeText(newText: string): void {
    setText(newText);
    setErrorText(undefined);
  }

  function showError(message: string): void {
    setErrorText(message);
    // The driver can leave the screen before the answer arrives.
    if (!navigation.isFocused()) {
      showToast('danger', message);
    }
  }

  function isAttached({ id }: Unit): boolean {
    return units.attachments
      .getView()
      .data.some(
        attachment => attachment.unit.id === id && isAttachmentOpen(attachment),
      );
  }

  async function findAndAttach(number: string): Promise<void> {
    const match = await units.findUnit(number);
    if (match === 'unknown' || match === 'notCached') {
      showError(
        t(
          `units.attach.errors.${hasWrongCheckDigit(number) ? 'checkDigit' : match}`,
        ),
      );
    } else if (isAttached(match)) {
      showError(
        t('units.attach.errors.alreadyAttached', { number: match.number }),
      );
    } else {
      setAwaitedUnitId(match.id);
      await attachUnit(match).finally(() => setAwaitedUnitId(null));
    }
  }

  async function attachUnit(unit: Unit): Promise<void> {
    const result = await units.attachUnit(unit);
    if (result.status === 'rejected') {
      showError(translateErrorCode(t, result.errorCode));
      return;
    }
    setText('');
    if (result.status === 'sent') {
      showToast('success', t('units.attach.saved', { number: unit.number }));
    } else {
      showToast('warning', t('units.attach.queued', { number: unit.number }));
    }
  }

  function attachByNumber(number: string): void {
    changeText(number);
    if (normaliseUnitNumber(number) === '') {
      setErrorText(t('units.attach.errors.empty'));
      return;
    }
    Keyboard.dismiss();
    runSave(() => findAndAttach(number));
  }

  return {
    text,
    errorText,
    isAttaching: isSaving,
    awaitedUnitId,
    changeText,
    attachByNumber,
  };
}
