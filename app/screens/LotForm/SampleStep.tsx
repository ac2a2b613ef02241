import type { Lot } from '@ruisetu/domain/lot';
import { convertToMegabytes } from '@ruisetu/domain/sample';
import { openSettings } from 'expo-linking';
import { type ComponentProps, type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { SamplePlayer } from '../../components/player/SamplePlayer';
import { Banner, Button, Card, ErrorBanner, Row, Text } from '../../components/ui';
import type { Task } from '../../hooks/useTask';
import { getMediaUrl } from '../../services/media/getMediaUrl';
import type { SampleChange } from '../../services/media/localSample';
import { pickVideo, recoverPickedVideo } from '../../services/media/pickVideo';
import { prepareSample } from '../../services/media/prepareSample';
import type { SourceFile } from '../../services/media/SourceFile';
import { FilmingGuide } from './FilmingGuide';

interface SampleStepProps {
  lot: Lot;
  change: SampleChange;
  onChange: (change: SampleChange) => void;
  /** Tracks picking and preparing a video. */
  pickTask: Task;
  disabled: boolean;
}

function getPreview(lot: Lot, change: SampleChange): ComponentProps<typeof SamplePlayer> | null {
  if (change.kind === 'replace') {
    const { video, poster, seconds } = change.sample;
    return { videoUri: video.uri, posterUri: poster?.uri ?? null, seconds };
  }
  const videoUri = getMediaUrl(lot.videoKey);
  if (change.kind === 'remove' || videoUri === null) return null;
  return { videoUri, posterUri: getMediaUrl(lot.posterKey), seconds: lot.videoSeconds ?? 0 };
}

export function SampleStep({
  lot,
  change,
  onChange,
  pickTask,
  disabled,
}: SampleStepProps): ReactElement {
  const { t } = useTranslation();
  const preview = getPreview(lot, change);
  const isBusy = disabled || pickTask.isPending;

  function chooseVideo(getVideo: () => Promise<SourceFile | null>): Promise<void> {
    return pickTask.run(async () => {
      const video = await getVideo();
      if (video) onChange({ kind: 'replace', sample: await prepareSample(video) });
    });
  }

  const recoverVideo = useEffectEvent(() => chooseVideo(recoverPickedVideo));
  useEffect(() => void recoverVideo(), []);

  return (
    <>
      {!preview && <FilmingGuide lotCode={lot.code} />}
      <Card>
        {preview && <SamplePlayer key={preview.videoUri} {...preview} />}
        {change.kind === 'replace' && (
          <Text variant="caption" color="textSecondary">
            {t('sample.ready', {
              seconds: change.sample.seconds,
              megabytes: convertToMegabytes(change.sample.video.size),
            })}
          </Text>
        )}
        {pickTask.isPending && <Banner tone="neutral" message={t('sample.preparing')} />}
        <ErrorBanner error={pickTask.error}>
          {pickTask.error?.code.endsWith('PermissionDenied') && (
            <Button variant="outline" label={t('sample.openSettings')} onPress={openSettings} />
          )}
        </ErrorBanner>
        <Row wrap align="stretch">
          <Button
            fill
            variant="outline"
            icon="videocam-outline"
            label={t(preview ? 'sample.recordAgain' : 'sample.record')}
            disabled={isBusy}
            onPress={() => chooseVideo(() => pickVideo('camera'))}
          />
          <Button
            fill
            variant="outline"
            icon="images-outline"
            label={t(preview ? 'sample.pickAnother' : 'sample.pick')}
            disabled={isBusy}
            onPress={() => chooseVideo(() => pickVideo('gallery'))}
          />
        </Row>
        {preview && (
          <Button
            variant="danger"
            label={t('sample.remove')}
            disabled={isBusy}
            onPress={() => onChange({ kind: 'remove' })}
          />
        )}
      </Card>
      {preview && <FilmingGuide lotCode={lot.code} />}
    </>
  );
}
