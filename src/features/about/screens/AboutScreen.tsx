import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment } from '../../../shared/components/Card';
import { ListGap } from '../../../shared/components/ListGap';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AboutHeader } from '../components/AboutHeader';
import { LICENSED_COMPONENTS, type LicensedComponent } from '../licenses';

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<LicensedComponent>): ReactElement {
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === LICENSED_COMPONENTS.length - 1}
      >
        <Row
          title={item.name}
          detail={item.license}
          onPress={() =>
            navigation.navigate('License', { componentName: item.name })
          }
        />
      </CardSegment>
    );
  }

  return (
    <Screen title={t('about.title')} isScrollable={false}>
      <FlashList
        data={LICENSED_COMPONENTS}
        keyExtractor={component => component.name}
        renderItem={renderItem}
        ListHeaderComponent={AboutHeader}
        ListFooterComponent={ListGap}
      />
    </Screen>
  );
}
