import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export default function useOpenArticle() {
  const navigation = useNavigation();
  return useCallback(({ id }) => navigation.navigate('Article', { articleId: id }), [navigation]);
}
