import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Pill } from '../../../shared/components/Pill';
import { PillStrip } from '../../../shared/components/PillStrip';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SPACING } from '../../../shared/theme';
import { useProfile } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';

const DEFAULT_TEMPLATE_KEYS = [
  'ok',
  'late',
  'loaded',
  'call',
  'unloaded',
  'waiting',
  'traffic',
  'break',
] as const;

/** A tap fills the draft instead of sending: a cab shakes, and a message cannot be recalled. */
export function QuickReplies({
  isHorizontal,
}: {
  isHorizontal?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { addToDraft } = useStores().messages;
  const companyTemplates = useProfile()?.messageTemplates ?? [];
  const templates =
    companyTemplates.length > 0
      ? companyTemplates
      : DEFAULT_TEMPLATE_KEYS.map(key => t(`messages.templates.${key}`));
  const pills = templates.map(text => (
    <Pill key={text} label={text} onPress={() => addToDraft(text)} />
  ));

  return isHorizontal ? (
    <View style={styles.row}>
      <PillStrip>{pills}</PillStrip>
    </View>
  ) : (
    <>
      <SectionLabel text={t('messages.templates.title')} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.wrappedContent}
      >
        {pills}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  wrappedContent: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
