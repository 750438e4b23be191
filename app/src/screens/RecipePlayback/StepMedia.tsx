import { radii, spacing } from '@punnet/brand/tokens';
import { buildPath } from '@punnet/domain/api';
import { mediaRoutes } from '@punnet/domain/media';
import type { Recipe, Step } from '@punnet/domain/recipes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Picture } from '../../components/Picture';
import { useToast } from '../../components/Toast';
import { useApiUrl, useIsOnline } from '../../libs/network';
import { createStyles } from '../../libs/theme';
import { useServices } from '../../services/runtime';

interface StepMediaProps {
  recipe: Recipe;
  step: Step;
  isCompact: boolean;
}

/** The dish's picture, which the step's video replaces on request. */
export function StepMedia({ recipe, step, isCompact }: StepMediaProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { WebView } = useServices();
  const apiUrl = useApiUrl();
  const isOnline = useIsOnline();
  const toast = useToast();
  const [isVideoOpen, setIsVideoOpen] = useState(false);

  function handleVideoError(): void {
    setIsVideoOpen(false);
    toast.show({
      message: t('recipes.playback.videoFailed'),
      action: { label: t('common.retry'), onPress: () => setIsVideoOpen(true) },
    });
  }

  if (isVideoOpen && step.videoId !== null) {
    return (
      <View style={styles.frame}>
        <WebView
          url={apiUrl + buildPath(mediaRoutes.getVideoPlayer, { key: step.videoId })}
          accessibilityLabel={t('recipes.playback.videoLabel', { order: step.order })}
          onError={handleVideoError}
        />
        <View style={styles.closeButton}>
          <IconButton
            label={t('recipes.playback.closeVideo')}
            icon="close"
            fill="page"
            onPress={() => setIsVideoOpen(false)}
          />
        </View>
      </View>
    );
  }

  return (
    <View>
      <View style={[styles.frame, isCompact && styles.compactFrame]}>
        <Picture
          image={recipe.image}
          size="large"
          tint={recipe.department}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {step.videoId !== null && (
        <View style={styles.videoAction}>
          {isOnline ? (
            <Button
              isCompact
              icon="play"
              label={t('recipes.playback.watch')}
              onPress={() => setIsVideoOpen(true)}
            />
          ) : (
            <Chip tone="page" label={t('recipes.playback.videoOffline')} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  frame: {
    aspectRatio: 1.6,
    borderRadius: radii.banner,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  compactFrame: { aspectRatio: 2.6 },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  // At large text sizes an overlay would cover the picture.
  videoAction: isLargeText
    ? { marginTop: spacing.sm, alignItems: 'flex-start' }
    : {
        position: 'absolute',
        left: spacing.sm,
        right: spacing.sm,
        bottom: spacing.sm,
        alignItems: 'flex-end',
      },
}));
