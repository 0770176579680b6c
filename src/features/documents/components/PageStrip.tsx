import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { CountBadge } from '../../../shared/components/CountBadge';
import { Touchable } from '../../../shared/components/Touchable';
import {
  createThemedStyles,
  RADIUS,
  SIZE,
  SPACING,
} from '../../../shared/theme';
import type { DraftEditor } from '../hooks/useDraftEditor';
import { PageThumbnail } from './PageThumbnail';

/** The captured pages, and the button that adds one. */
export function PageStrip({ editor }: { editor: DraftEditor }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollView.current?.scrollToEnd({ animated: false })
        }
        contentContainerStyle={styles.strip}
      >
        {editor.pages.map((page, index) => (
          <Touchable
            key={page.name}
            label={t('documents.pageNumber', { pageNumber: index + 1 })}
            aria-selected={index === editor.pageIndex}
            onPress={() => editor.reviewPage(index)}
            style={[
              styles.page,
              index === editor.pageIndex && styles.selectedPage,
            ]}
          >
            <PageThumbnail
              source={page}
              mime={page.mime}
              size={SIZE.touchTarget}
            />
            <CountBadge count={index + 1} style={styles.pageNumber} />
          </Touchable>
        ))}
      </ScrollView>
      <Button
        variant="outlined"
        icon="plus"
        label={t('documents.addPage')}
        isDisabled={!editor.canAddPage || editor.isSending}
        onPress={() => editor.startCapture(editor.pages.length)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { flexDirection: 'row', gap: SPACING.sm },
  page: {
    padding: 2,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedPage: { borderColor: colors.accent },
  pageNumber: { position: 'absolute', bottom: 0, right: 0 },
}));
