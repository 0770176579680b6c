import { buildUnitIndex, searchUnits } from '@kilopost/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { TextField } from '../../../shared/components/TextField';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import type { AttachForm } from '../hooks/useAttachForm';
import { UNIT_ICONS } from '../unitIcons';

const MAX_SUGGESTION_COUNT = 4;

interface AttachFieldProps {
  form: AttachForm;
  /** These are not suggested. */
  attachedUnitIds: string[];
}

/** The number field, with the company's matching units below it. */
export function AttachField({
  form,
  attachedUnitIds,
}: AttachFieldProps): ReactElement {
  const { t } = useTranslation();
  const companyUnits = useCollection(useStores().units.companyUnits).data;
  const index = useMemo(() => buildUnitIndex(companyUnits), [companyUnits]);
  const matches =
    form.errorText || form.isAttaching
      ? []
      : searchUnits(index, form.text).filter(
          ({ id }) => !attachedUnitIds.includes(id),
        );
  return (
    <>
      <TextField
        label={t('units.attach.field')}
        placeholder={t('units.attach.placeholder')}
        value={form.text}
        editable={!form.isAttaching}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={form.changeText}
        onSubmitEditing={() => form.attachByNumber(form.text)}
      />
      {form.errorText ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={form.errorText}
        />
      ) : null}
      {matches.length > 0 && (
        <RowGroup>
          {matches
            .slice(0, MAX_SUGGESTION_COUNT)
            .map(({ id, kind, number }) => (
              <Row
                key={id}
                leading={<Disc icon={UNIT_ICONS[kind]} size="small" />}
                title={number}
                detail={t(`units.kinds.${kind}`)}
                trailing={<Icon name="link" color="accent" />}
                onPress={() => form.attachByNumber(number)}
              />
            ))}
        </RowGroup>
      )}
      {matches.length > MAX_SUGGESTION_COUNT && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('units.attach.moreMatches', {
            count: matches.length - MAX_SUGGESTION_COUNT,
          })}
        </AppText>
      )}
    </>
  );
}
