import { View } from 'react-native';
import { RADIUS } from '../../config/theme';
import { themedStyles } from './theming';

export default function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card, padding: 16, gap: 12, ...shadow },
}));
