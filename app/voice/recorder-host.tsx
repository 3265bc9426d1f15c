import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, type ReactNode } from 'react';

import { usePegline } from '@/hooks/pegline';
import { useStayAwake } from '@/hooks/stay-awake';

import { fulfil, useRecording, type Request } from './recording';

const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };

function Microphone({ request }: { request: Request }): null {
  const pegline = usePegline();
  const recorder = useAudioRecorder(OPTIONS);
  // The screen locking itself would end the recording.
  useStayAwake(useRecording(({ phase }) => phase?.name === 'recording'));
  useEffect(() => void fulfil(pegline, recorder, request), [pegline, recorder, request]);
  return null;
}

/**
 * Holds the recorder while a note is made. Mount it beside the navigator: expo-audio releases a recorder with
 * its component, and on Android that leaves an unfinished file.
 */
export function RecorderHost(): ReactNode {
  const request = useRecording((recording) => recording.request);
  return request && <Microphone request={request} />;
}
