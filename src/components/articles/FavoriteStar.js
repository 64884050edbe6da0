import { toggleFavorite } from '../../stores/articles';
import { useT } from '../../stores/settings';
import IconButton from '../base/IconButton';

export default function FavoriteStar({ article, ...props }) {
  const t = useT();
  return (
    <IconButton
      icon={article.favorite ? 'star' : 'star-outline'}
      tone={article.favorite ? 'primary' : 'secondary'}
      label={t(article.favorite ? 'article.unfavorite' : 'article.favorite')}
      onPress={() => toggleFavorite(article)}
      {...props}
    />
  );
}
