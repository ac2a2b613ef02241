import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '../../stores/networkStore';
import { colors } from '../../theme';
import { Button } from '../ui';
import { hasDecodedPicture } from './hasDecodedPicture';
import { PlayerControls } from './PlayerControls';
import { PlayerMessage } from './PlayerMessage';

const TIME_UPDATE_SECONDS = 0.25;
/** Playback past this point without a frame means that only the sound is decoding. */
const FIRST_FRAME_TIMEOUT_SECONDS = 1;

interface ActivePlayerProps {
  uri: string;
  seconds: number;
  onRetry: () => void;
}

export function ActivePlayer({ uri, seconds, onRetry }: ActivePlayerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const view = useRef<VideoView>(null);
  const hasStarted = useRef(false);
  const [picture, setPicture] = useState<'pending' | 'decoded' | 'missing'>('pending');
  const [isFullscreen, setIsFullscreen] = useState(false);

  const player = useVideoPlayer(uri, (created) => {
    created.timeUpdateEventInterval = TIME_UPDATE_SECONDS;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const currentSeconds = useEvent(player, 'timeUpdate')?.currentTime ?? 0;

  useEffect(() => {
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    if (isFocused) player.play();
  }, [status, isFocused, player]);

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  if (status === 'error') {
    return (
      <PlayerMessage message={t(isOnline ? 'player.failed' : 'player.offline')}>
        <Button variant="outline" label={t('common.retry')} onPress={onRetry} />
      </PlayerMessage>
    );
  }

  const isLoading = status === 'loading' || (status === 'idle' && picture === 'pending');
  const isPictureMissing =
    picture === 'missing' ||
    (picture === 'pending' && currentSeconds > FIRST_FRAME_TIMEOUT_SECONDS);
  return (
    <>
      <VideoView
        ref={view}
        player={player}
        style={styles.video}
        contentFit="contain"
        playsInline
        nativeControls={isFullscreen}
        fullscreenOptions={{ enable: true }}
        onFullscreenEnter={() => setIsFullscreen(true)}
        onFullscreenExit={() => setIsFullscreen(false)}
        onFirstFrameRender={() =>
          setPicture(hasDecodedPicture(view.current) ? 'decoded' : 'missing')
        }
      />
      {isPictureMissing && <PlayerMessage message={t('player.noPicture')} />}
      {isLoading && !isPictureMissing && (
        <PlayerMessage message={t(isOnline ? 'player.loading' : 'player.offline')}>
          <ActivityIndicator color={colors.onDark} aria-hidden />
        </PlayerMessage>
      )}
      <PlayerControls
        player={player}
        currentSeconds={currentSeconds}
        totalSeconds={seconds}
        onFullscreen={() => view.current?.enterFullscreen()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
