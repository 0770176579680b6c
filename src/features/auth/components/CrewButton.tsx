import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { createThemedStyles, RADIUS, SIZE } from '../../../shared/theme';
import type { AppNavigation } from '../../../shared/types/navigation';
import { useCoDriver } from '../hooks/useCoDriver';
import { CrewChangeSheet } from './CrewChangeSheet';

/** Home's avatar. It opens the crew change, or the co-driver's sign-in that must precede one. */
export function CrewButton({
  driverName,
}: {
  driverName: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const coDriver = useCoDriver();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('crew.change.title')}
        onPress={() =>
          coDriver
            ? setIsSheetOpen(true)
            : navigation.navigate('CoDriverSignIn')
        }
        style={styles.button}
      >
        <Avatar name={driverName} />
        {coDriver && (
          <View style={styles.badge}>
            <Icon name="swap-horizontal" color="onAccent" size={14} />
          </View>
        )}
      </Touchable>
      {isSheetOpen && coDriver && (
        <CrewChangeSheet
          coDriver={coDriver}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
