import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';

export function VoiceNoteCard({ artworkId }: { artworkId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      key={artworkId}
      icon="lock-closed-outline"
      label="Voice note"
      detail="Part of Pro"
      onPress={() => navigation.navigate('Upgrade', { limit: 'voiceNotes' })}
    />
  );
}
