import Slider from '@react-native-community/slider';
import { formatPlaybackTime } from '@ruisetu/domain/text/dates';
import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, TOUCH_TARGET } from '../../theme';
import { IconButton, Row, Text } from '../ui';

const END_TOLERANCE_SECONDS = 0.2;

interface PlayerControlsProps {
  player: VideoPlayer;
  currentSeconds: number;
  totalSeconds: number;
  onFullscreen: () => unknown;
}

function togglePlayback(player: VideoPlayer): void {
  if (player.playing) return player.pause();
  if (player.currentTime >= player.duration - END_TOLERANCE_SECONDS) seekPlayer(player, 0);
  player.play();
}

function seekPlayer(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

function toggleSound(player: VideoPlayer): void {
  player.muted = !player.muted;
}

export function PlayerControls({
  player,
  currentSeconds,
  totalSeconds,
  onFullscreen,
}: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { muted } = useEvent(player, 'mutedChange', { muted: player.muted });
  // The slider's value is frozen during a drag, or playback would pull the thumb back.
  const [dragStartSeconds, setDragStartSeconds] = useState<number | null>(null);

  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        color="onDark"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'player.pause' : 'player.resume')}
        onPress={() => togglePlayback(player)}
      />
      <Text variant="caption" color="onDark">
        {formatPlaybackTime(currentSeconds)}
      </Text>
      <Slider
        aria-label={t('player.seek')}
        aria-valuemin={0}
        aria-valuemax={totalSeconds}
        aria-valuenow={Math.floor(currentSeconds)}
        style={styles.slider}
        tapToSeek
        maximumValue={totalSeconds}
        value={dragStartSeconds ?? currentSeconds}
        minimumTrackTintColor={colors.gold}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.gold}
        onSlidingStart={() => setDragStartSeconds(currentSeconds)}
        onSlidingComplete={(seconds) => {
          seekPlayer(player, seconds);
          setDragStartSeconds(null);
        }}
      />
      <Text variant="caption" color="onDark">
        {formatPlaybackTime(totalSeconds)}
      </Text>
      <Row gap="none">
        <IconButton
          color="onDark"
          icon={muted ? 'volume-mute' : 'volume-high'}
          label={t(muted ? 'player.unmute' : 'player.mute')}
          onPress={() => toggleSound(player)}
        />
        <IconButton
          color="onDark"
          icon="expand"
          label={t('player.fullscreen')}
          onPress={onFullscreen}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.overlay },
  slider: { flex: 1, height: TOUCH_TARGET },
});
