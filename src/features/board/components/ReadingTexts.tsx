import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import type { Reading } from '@/domain/entities/Reading';
import { boardStrings } from '@/strings/board';

export function ReadingQuestion({ question }: Pick<Reading, 'question'>) {
  if (question.trim() === '') return null;
  return (
    <AppText variant="heading" className="py-2">
      {question}
    </AppText>
  );
}

export function ReadingNotes({ notes, privateNotes }: Pick<Reading, 'notes' | 'privateNotes'>) {
  if (notes === '' && privateNotes === '') return null;
  return (
    <View className="pt-3">
      <RowGroup>
        {notes !== '' && <ListRow title={boardStrings.notes} description={notes} />}
        {privateNotes !== '' && (
          <ListRow icon="private" title={boardStrings.privateNotes} description={privateNotes} />
        )}
      </RowGroup>
    </View>
  );
}
