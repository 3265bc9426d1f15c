import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/round-button';
import { Text } from '@/components/ui/text';
import { MAX_NOTE_MS } from '@/core/voice/take';
import { formatDuration } from '@/core/voice/voice-notes';
import { themedStyles } from '@/hooks/theme';

import { METER_BARS, type Phase } from './recording';

const METER_HEIGHT = 32;
const BAR = 3;

/** The last few seconds of sound, newest on the right. */
function Meter({ levels }: { levels: number[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {range(-METER_BARS, 0).map((age) => {
        const level = levels.at(age);
        return (
          <View
            key={age}
            style={[
              styles.bar,
              level !== undefined && [styles.heard, { height: BAR + level * (METER_HEIGHT - BAR) }],
            ]}
          />
        );
      })}
    </View>
  );
}

interface Props {
  phase: Phase | null;
  onRecord(): void;
  onStop(): void;
}

export function NoteRecorder({ phase, onRecord, onStop }: Props): ReactNode {
  const styles = useStyles();
  if (phase?.name === 'recording') {
    return (
      <View style={styles.line}>
        <RoundButton icon="stop" label="Stop recording" onPress={onStop} />
        <View style={styles.words}>
          <Meter levels={phase.levels} />
          <View style={styles.times}>
            <Text role="timer" variant="label" color="danger" style={styles.figures}>
              {formatDuration(phase.durationMs)}
            </Text>
            <Text variant="meta" color="secondary">
              Up to {formatDuration(MAX_NOTE_MS)}
            </Text>
          </View>
        </View>
      </View>
    );
  }
  const saving = phase?.name === 'saving';
  return (
    <View style={styles.line}>
      <RoundButton
        icon="mic"
        label="Record a voice note"
        busy={saving || phase?.name === 'starting'}
        onPress={onRecord}
      />
      <View style={styles.words}>
        <Text variant="cardTitle">Voice note</Text>
        <Text variant="small" color="secondary">
          {saving ? 'Saving…' : 'Ask “What’s happening here?” and record the answer'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1, gap: 2 },
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR, height: BAR, borderRadius: BAR / 2, backgroundColor: colors.divider },
  heard: { backgroundColor: colors.accent },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  figures: { fontVariant: ['tabular-nums'] },
}));
