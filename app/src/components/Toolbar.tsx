import MarkDrawing from '@punnet/brand/drawings/mark.svg';
import { sizes, spacing } from '@punnet/brand/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../libs/theme';
import { Drawing } from './Drawing';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface ToolbarProps {
  title: string;
  /** Defaults to a back button. */
  leading?: ReactNode;
  /** One IconButton. */
  action?: ReactNode;
}

export function Toolbar({ title, leading, action }: ToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row style={styles.bar}>
      <View style={styles.side}>
        {leading ?? (
          <IconButton
            label={t('common.back')}
            icon="chevron-back"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Text role="heading" variant="toolbar" align="center" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </Row>
  );
}

/** The toolbar of a tab: the mark, the title and the way to Profile. */
export function TabToolbar({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Toolbar
      title={title}
      leading={<Drawing source={MarkDrawing} width={30} />}
      action={
        <IconButton
          label={t('profile.title')}
          icon="person-circle-outline"
          onPress={() => navigation.navigate('Profile')}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    height: sizes.toolbar,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  side: { width: sizes.touchTarget, alignItems: 'center' },
  title: { flex: 1 },
}));
