import { type JobRecord, pointOf, showPoint } from '@field-service/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { showTime } from '../../ui/wording.ts';

const CAPTIONS: Record<string, string> = { before: 'Before', after: 'After' };

type Props = { file: JobRecord['evidence'][string] | undefined; label: string; caption?: ReactNode };

/** A photo, signature or recording, with when and where it was captured. */
export function Evidence({ file, label, caption = CAPTIONS[file?.kind ?? ''] }: Props) {
  if (!file?.url)
    return (
      <Text size="sm" c="dimmed">
        This file has not arrived from the phone.
      </Text>
    );
  const place = pointOf(file);
  return (
    <figure>
      {file.kind === 'voice' ? (
        // biome-ignore lint/a11y/useMediaCaption: a voice note has no transcript.
        <audio controls preload="none" src={file.url} aria-label={label} />
      ) : (
        <a href={file.url} target="_blank" rel="noopener">
          <img className="thumbnail" src={`${file.url}&thumbnail`} alt={label} loading="lazy" />
        </a>
      )}
      <Text component="figcaption" size="sm" c="dimmed" mt={4} maw={200}>
        {caption && (
          <Text inherit fw={600}>
            {caption}
          </Text>
        )}
        <div>{showTime(file.capturedAt)}</div>
        {place && <div className="code">{showPoint(place)}</div>}
      </Text>
    </figure>
  );
}
