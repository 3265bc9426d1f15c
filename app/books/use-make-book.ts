import { useNavigation } from '@react-navigation/native';

import { createBook } from '@/core/books/books';
import { usePegline } from '@/hooks/pegline';

/** Makes a book of the given pieces and opens it. */
export function useMakeBook(): (title: string, artworkIds: string[]) => Promise<void> {
  const pegline = usePegline();
  const navigation = useNavigation();
  return async (title, artworkIds) => {
    const { id } = await createBook(pegline, { title }, artworkIds);
    navigation.navigate('BookEditor', { id });
  };
}
